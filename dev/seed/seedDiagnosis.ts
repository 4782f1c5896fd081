import type { DiagnosisModel } from "@commonkeep/functions/services/diagnosisModel";
import { fileRequest } from "./fileRequest";
import type { SeedContext } from "./seedContext";

const FAILING_MODEL: DiagnosisModel = {
  diagnose: () => Promise.reject(new Error("Seeded failure of the diagnosis model")),
};

/** The descriptions by which the screenshot catalog finds these requests. */
export const DIAGNOSIS_DEMO = {
  hazard: "The outlet by the bed sparked when I plugged in a lamp, and there is a scorch mark.",
  uncertain: "There is a faint ticking somewhere at night. I can't tell where it comes from.",
  unavailable: "The vent cover above the stove rattles and one corner has come loose.",
  corrected: "There is a small puddle under the fridge most mornings.",
  duplicate: "The elevator doors reopen three or four times before it leaves the lobby.",
  recurring: "The shower is draining slowly again, and water pools around my feet.",
};

async function seedRecurringProblem(seed: SeedContext): Promise<void> {
  const location = { reporter: "member", locationInUnit: "Bathroom" };
  seed.setAge({ days: 96 });
  const requestId = await fileRequest(seed, {
    ...location,
    description: "The shower drain is slow and gurgles afterward.",
  });
  seed.setAge({ days: 94 });
  await seed.call("manager", "approveRequest", { requestId });
  await seed.call("manager", "closeRequest", {
    requestId,
    reason: "Our super cleared the drain.",
    isFixed: true,
  });
  seed.setAge({ hours: 7 });
  await fileRequest(seed, { ...location, description: DIAGNOSIS_DEMO.recurring });
}

async function seedDuplicates(seed: SeedContext): Promise<void> {
  const location = { unit: "", locationInUnit: "Lobby" };
  seed.setAge({ hours: 20 });
  await fileRequest(seed, {
    ...location,
    reporter: "neighbor",
    description: "The elevator doors keep reopening in the lobby and it takes ages to leave.",
  });
  seed.setAge({ hours: 3 });
  await fileRequest(seed, {
    ...location,
    reporter: "secondNeighbor",
    description: DIAGNOSIS_DEMO.duplicate,
  });
}

async function seedCorrection(seed: SeedContext): Promise<void> {
  seed.setAge({ hours: 9 });
  const requestId = await fileRequest(seed, {
    reporter: "neighbor",
    locationInUnit: "Kitchen",
    description: DIAGNOSIS_DEMO.corrected,
  });
  seed.setAge({ hours: 8 });
  await seed.call("manager", "classifyRequest", {
    requestId,
    category: "plumbing",
    urgency: "normal",
    suggestedTrade: "plumber",
    likelyCause: "The ice maker's supply line is weeping, as it did in 2A",
  });
}

export async function seedDiagnosis(seed: SeedContext): Promise<void> {
  await seedRecurringProblem(seed);
  await seedDuplicates(seed);
  await seedCorrection(seed);

  seed.setAge({ hours: 2 });
  await fileRequest(seed, {
    reporter: "neighbor",
    locationInUnit: "Bedroom",
    description: DIAGNOSIS_DEMO.uncertain,
  });

  seed.setAge({ minutes: 50 });
  await fileRequest(
    { ...seed, services: { ...seed.services, diagnosisModel: FAILING_MODEL } },
    {
      reporter: "secondNeighbor",
      locationInUnit: "Kitchen",
      description: DIAGNOSIS_DEMO.unavailable,
    },
  );

  seed.setAge({ minutes: 4 });
  await fileRequest(seed, {
    reporter: "secondNeighbor",
    locationInUnit: "Bedroom",
    description: DIAGNOSIS_DEMO.hazard,
    artNames: ["outlet"],
  });
}
