import type { inspectionOperations } from "@commonkeep/domain/inspections/operations";
import {
  buildAnswers,
  createDueInspection,
  createSubmittedInspection,
} from "../factories/inspections";
import type { ScenarioFixture, Scenarios } from "./types";

/** A unit gets one inspection per round, and a scenario is prepared repeatedly, so remove the member's last one. */
async function resetInspections({ server, community }: ScenarioFixture) {
  const snapshot = await server.firestore
    .collection("inspections")
    .where("memberIds", "array-contains", community.member.id)
    .get();
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()));
}

export const inspectionScenarios: Scenarios<keyof typeof inspectionOperations> = {
  updateInspectionSettings: {
    allowedActors: ["manager"],
    prepare: async ({ community }) => ({
      propertyId: community.property.id,
      selfInspectionEnabled: true,
      inspectionIntervalDays: 90,
    }),
  },
  submitInspection: {
    allowedActors: ["member"],
    async prepare(fixture) {
      await resetInspections(fixture);
      const inspection = await createDueInspection(fixture.server, fixture.community);
      return { inspectionId: inspection.id, answers: buildAnswers(), photoKeys: [] };
    },
  },
  reviewInspection: {
    allowedActors: ["manager"],
    async prepare(fixture) {
      await resetInspections(fixture);
      const inspection = await createSubmittedInspection(fixture.server, fixture.community);
      return { inspectionId: inspection.id };
    },
  },
  sendInspectionReminder: {
    allowedActors: ["manager"],
    async prepare(fixture) {
      await resetInspections(fixture);
      const inspection = await createDueInspection(fixture.server, fixture.community);
      return { inspectionId: inspection.id };
    },
  },
};
