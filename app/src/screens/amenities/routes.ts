import type { AreaRoutes } from "../../navigation/types";
import { AmenityClosureScreen } from "./AmenityClosureScreen";
import { AmenityEditorScreen } from "./AmenityEditorScreen";
import { AmenityScheduleScreen } from "./AmenityScheduleScreen";
import { BookAsResidentScreen } from "./BookAsResidentScreen";
import { BookForUnitScreen } from "./BookForUnitScreen";
import { MyBookingsScreen } from "./MyBookingsScreen";

export type AmenityParams = {
  MyBookings: undefined;
  BookAsResident: undefined;
  AmenitySchedule: { amenityId: string };
  /** Without `amenityId`, it creates an amenity. */
  AmenityEditor: { amenityId?: string } | undefined;
  /** `date`, as `yyyy-mm-dd`, is preselected. */
  AmenityClosure: { amenityId: string; date?: string };
  BookForUnit: { amenityId: string; date?: string };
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
  AmenitySchedule: {
    component: AmenityScheduleScreen,
    accountRoutes: ["manager"],
    path: "amenities/:amenityId",
  },
  AmenityEditor: {
    component: AmenityEditorScreen,
    accountRoutes: ["manager"],
    path: "amenity-editor/:amenityId?",
  },
  AmenityClosure: {
    component: AmenityClosureScreen,
    accountRoutes: ["manager"],
    path: "amenities/:amenityId/close",
  },
  BookForUnit: {
    component: BookForUnitScreen,
    accountRoutes: ["manager"],
    path: "amenities/:amenityId/book",
  },
};
