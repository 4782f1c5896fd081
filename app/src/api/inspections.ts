import { defineDocument, defineQuery } from "./queries";
import { selectProperties } from "./session";

/** Each property's card also reads its schedule and three units. */
const PROPERTY_PAGE_SIZE = 10;

export type InspectionFilter = "current" | "toReview" | "history";

export function selectInspection(inspectionId: string) {
  return defineDocument("inspections", inspectionId);
}

export function selectInspectionSchedule(propertyId: string) {
  return defineDocument("inspectionSchedules", propertyId);
}

export function selectInspectableProperties(orgId: string) {
  return { ...selectProperties(orgId), pageSize: PROPERTY_PAGE_SIZE };
}

export function selectInspectionsToReview(orgId: string) {
  return defineQuery("inspections", {
    where: [
      ["orgId", "==", orgId],
      ["status", "==", "submitted"],
    ],
  });
}

export function selectPropertyInspections(
  orgId: string,
  propertyId: string,
  filter: InspectionFilter,
  pageSize?: number,
) {
  const propertyFilters = [
    ["orgId", "==", orgId],
    ["propertyId", "==", propertyId],
  ] as const;
  if (filter === "current") {
    return defineQuery("inspections", {
      where: [...propertyFilters, ["isCurrent", "==", true]],
      orderBy: [
        ["statusRank", "asc"],
        ["issueCount", "desc"],
        ["dueAt", "asc"],
        ["unitKey", "asc"],
      ],
      pageSize,
    });
  }
  return defineQuery("inspections", {
    where: [...propertyFilters, ["status", "==", filter === "toReview" ? "submitted" : "reviewed"]],
    orderBy: [["submittedAt", "desc"]],
    pageSize,
  });
}

/** The inspections issued to `uid`, newest first. */
export function selectOwnInspections(orgId: string, uid: string, pageSize?: number) {
  return defineQuery("inspections", {
    where: [
      ["orgId", "==", orgId],
      ["memberIds", "array-contains", uid],
    ],
    orderBy: [["issuedAt", "desc"]],
    pageSize,
  });
}
