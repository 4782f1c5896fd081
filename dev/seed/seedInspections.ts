import { CHECKLIST_ITEM_IDS } from "@commonkeep/domain/inspections/checklist";
import type { OperationInput } from "@commonkeep/domain/operations";
import { remindDueInspections } from "@commonkeep/functions/inspections/remindDueInspections";
import { startInspectionRounds } from "@commonkeep/functions/inspections/startInspectionRounds";
import { syncInspections } from "@commonkeep/functions/inspections/syncInspections";
import type { SeedContext } from "./seedContext";
import { seedPhoto } from "./seedPhoto";

type Answers = OperationInput<"submitInspection">["answers"];

async function enableInspections(
  seed: SeedContext,
  propertyName: string,
  inspectionIntervalDays: number,
): Promise<void> {
  const propertyId = await seed.findId("properties", { name: propertyName });
  await seed.call("landlord", "updateInspectionSettings", {
    propertyId,
    selfInspectionEnabled: true,
    inspectionIntervalDays,
  });
  await syncInspections(seed, propertyId);
}

/** Submits the due inspection of `tenantId` with every item fine, except those in `overrides`. */
export async function submitInspection(
  seed: SeedContext,
  tenantId: string,
  overrides: Partial<Answers> = {},
) {
  const { propertyId, unitKey } = await seed.getMembership(tenantId);
  const inspectionId = await seed.findId("inspections", { propertyId, unitKey, status: "due" });
  const fineAnswers = Object.fromEntries(CHECKLIST_ITEM_IDS.map((id) => [id, { result: "fine" }]));
  const answers = { ...fineAnswers, ...overrides } as Answers;
  await seed.call(tenantId, "submitInspection", { inspectionId, answers });
  return { inspectionId };
}

async function seedReviewedInspections(seed: SeedContext, tenantIds: string[]): Promise<void> {
  for (const tenantId of tenantIds) {
    await seed.call("landlord", "reviewInspection", await submitInspection(seed, tenantId));
  }
}

async function seedSubmissionsToReview(seed: SeedContext): Promise<void> {
  const [alarmPhoto, sinkPhoto, ceilingPhoto] = await Promise.all([
    seedPhoto(seed, "ben", "smoke-alarm"),
    seedPhoto(seed, "grace", "sink-leak"),
    seedPhoto(seed, "grace", "ceiling-stain"),
  ]);
  seed.setAge({ days: 1 });
  await submitInspection(seed, "ben", {
    smoke_alarms: { result: "fine", note: "Put in a new battery.", photoKeys: [alarmPhoto] },
    fire_extinguisher: { result: "not_applicable" },
  });
  seed.setAge({ hours: 3 });
  await submitInspection(seed, "grace", {
    kitchen_sink: {
      result: "issue",
      note: "The pipe under the sink drips whenever the water runs.",
      photoKeys: [sinkPhoto],
    },
    walls_ceilings: {
      result: "issue",
      note: "A brown stain on the bedroom ceiling has grown since the last storm.",
      photoKeys: [ceilingPhoto],
    },
    carbon_monoxide_alarms: { result: "not_applicable", note: "The unit is all electric." },
  });
}

/** Oakline Lofts is in its second round, with Jordan's inspection due and Omar's overdue. Cedar Row stays off. */
export async function seedInspections(seed: SeedContext): Promise<void> {
  seed.setAge({ days: 300 });
  await enableInspections(seed, "Elm Street Duplex", 365);
  await seedReviewedInspections(seed, ["ravi"]);

  seed.setAge({ days: 189 });
  await enableInspections(seed, "Oakline Lofts", 180);
  seed.setAge({ days: 183 });
  const firstRoundTenantIds = ["tenant", "aisha", "ben", "chloe", "devon", "grace", "tessa"];
  await seedReviewedInspections(seed, firstRoundTenantIds);
  const oldNotifications = await seed.firestore.collectionGroup("notifications").get();
  await Promise.all(
    oldNotifications.docs
      .filter((document) => document.get("kind") === "inspections")
      .map(({ ref }) => ref.delete()),
  );

  seed.setAge({ days: 8 });
  await startInspectionRounds.run(seed);
  await remindDueInspections.run(seed);
  seed.setAge({ days: 5 });
  await seedReviewedInspections(seed, ["aisha", "chloe", "tessa"]);
  await seedSubmissionsToReview(seed);
}
