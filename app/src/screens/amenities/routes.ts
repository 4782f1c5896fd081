import type { AreaRoutes } from "../../navigation/types";
import { BookAsResidentScreen } from "./BookAsResidentScreen";
import { MyBookingsScreen } from "./MyBookingsScreen";

export type AmenityParams = {
  MyBookings: undefined;
  BookAsResident: undefined;
};

export const amenityRoutes: AreaRoutes<AmenityParams> = {
  MyBookings: {
    component: MyBookingsScreen,
    accountRoutes: ["manager", "member"],
    path: "my-bookings",
  },
  BookAsResident: {
    component: BookAsResidentScreen,
    accountRoutes: ["manager"],
    path: "my-home/book",
  },
};
