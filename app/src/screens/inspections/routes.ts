import type { AreaRoutes } from "../../navigation/types";
import { InspectionDetailScreen } from "./InspectionDetailScreen";
import { MyInspectionsScreen } from "./MyInspectionsScreen";
import { PropertyInspectionsScreen } from "./PropertyInspectionsScreen";

export type InspectionParams = {
  InspectionDetail: { inspectionId: string };
  PropertyInspections: { propertyId: string };
  MyInspections: undefined;
};

export const inspectionRoutes: AreaRoutes<InspectionParams> = {
  InspectionDetail: {
    component: InspectionDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "inspections/:inspectionId",
  },
  PropertyInspections: {
    component: PropertyInspectionsScreen,
    accountRoutes: ["manager"],
    path: "property-inspections/:propertyId",
  },
  MyInspections: {
    component: MyInspectionsScreen,
    accountRoutes: ["member"],
    path: "my-inspections",
  },
};
