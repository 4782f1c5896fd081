import { CHECKLIST_ITEM_IDS } from "@commonkeep/domain/inspections/checklist";
import type { OperationInput } from "@commonkeep/domain/operations";
import type { Property } from "@commonkeep/domain/organizations/documents";
import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { syncInspections } from "@commonkeep/functions/inspections/syncInspections";
import type { TestServer } from "../support/testServer";
import type { Community } from "./people";

type Answers = OperationInput<"submitInspection">["answers"];

/** Answers every checklist item with `fine`, except those in `overrides`. */
export function buildAnswers(overrides: Partial<Answers> = {}) {
  const entries = CHECKLIST_ITEM_IDS.map((itemId) => [itemId, { result: "fine" }]);
  return { ...Object.fromEntries(entries), ...overrides } as Answers;
}

/** Returns all inspections of `property`, oldest first. */
export async function listInspections(server: TestServer, property: Pick<Property, "id">) {
  const inspections = await readQuery(
    getCollection(server.firestore, "inspections").where("propertyId", "==", property.id),
  );
  return inspections.sort(
    (a, b) => a.issuedAt.getTime() - b.issuedAt.getTime() || a.unitKey.localeCompare(b.unitKey),
  );
}

/** Turns inspections on, runs the trigger's work, and returns the member's due inspection. */
export async function createDueInspection(server: TestServer, community: Community) {
  const { manager, member, property } = community;
  await server.call(manager, "updateInspectionSettings", {
    propertyId: property.id,
    selfInspectionEnabled: true,
  });
  await syncInspections(server, property.id);
  const inspections = await listInspections(server, property);
  return inspections.find(
    ({ memberIds, status }) => status === "due" && memberIds.includes(member.id),
  );
}

export async function createSubmittedInspection(
  server: TestServer,
  community: Community,
  answers: Partial<Answers> = {},
) {
  const { id } = await createDueInspection(server, community);
  await server.call(community.member, "submitInspection", {
    inspectionId: id,
    answers: buildAnswers(answers),
    photoKeys: [],
  });
  return server.read("inspections", id);
}
