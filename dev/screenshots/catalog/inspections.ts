import type { SeedContext } from "../../seed/seedContext";
import { submitInspection } from "../../seed/seedInspections";
import type { Screenshot } from "../types";

const LONG_NOTE = "The painters covered it in June and said they would be back. ".repeat(5);

/** Opens the current inspection of the unit that `tenantId` lives in. */
function createInspectionPath(tenantId: string) {
  return async (seed: SeedContext) => {
    const { propertyId, unitKey } = await seed.getMembership(tenantId);
    const fields = { propertyId, unitKey, isCurrent: true };
    return `inspections/${await seed.findId("inspections", fields)}`;
  };
}

function createPropertyPath(name: string) {
  return async (seed: SeedContext) =>
    `property-inspections/${await seed.findId("properties", { name })}`;
}

export const inspectionScreenshots: Screenshot[] = [
  { name: "properties", login: "landlord", path: "inspections" },
  {
    name: "turn-on",
    login: "landlord",
    path: "inspections",
    interact: (page) => page.getByRole("switch", { name: "Self-inspections at Cedar Row" }).click(),
  },
  { name: "units", login: "landlord", path: createPropertyPath("Oakline Lofts") },
  { name: "units-empty", login: "landlord", path: createPropertyPath("Cedar Row") },
  { name: "report", login: "landlord", path: createInspectionPath("grace") },
  { name: "overdue", login: "landlord", path: createInspectionPath("omar") },
  { name: "checklist", login: "tenant", path: createInspectionPath("tenant") },
  {
    name: "checklist-issue-long-text",
    login: "tenant",
    path: createInspectionPath("tenant"),
    async interact(page) {
      await page.getByRole("radio", { name: "Smoke alarms: Fine" }).click();
      await page.getByRole("radio", { name: "Carbon monoxide alarms: Issue" }).click();
      await page
        .getByLabel("Note for Carbon monoxide alarms")
        .fill("It chirps every few minutes, even with a new battery. ".repeat(3));
    },
  },
  { name: "own-report", login: "ben", path: createInspectionPath("ben") },
  { name: "own-list", login: "tenant", path: "my-inspections" },
  { name: "own-list-empty", login: "felix", path: "my-inspections" },
  {
    name: "report-long-text",
    login: "landlord",
    async path(seed) {
      const { inspectionId } = await submitInspection(seed, "devon", {
        walls_ceilings: { result: "issue", note: LONG_NOTE },
        smoke_alarms: { result: "not_applicable", note: LONG_NOTE },
      });
      return `inspections/${inspectionId}`;
    },
  },
];
