import type { AreaRoutes } from "../../navigation/types";
import { InspectionDetailScreen } from "./InspectionDetailScreen";

export type InspectionParams = {
  InspectionDetail: { inspectionId: string };
};

export const inspectionRoutes: AreaRoutes<InspectionParams> = {
  InspectionDetail: {
    component: InspectionDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "inspections/:inspectionId",
  },
};
