import type { Emulators } from "../../scripts/emulators";
import type { SeedContext } from "./seedContext";
import { seedAmenities } from "./seedAmenities";
import { seedCommunity } from "./seedCommunity";
import { seedDiagnosis } from "./seedDiagnosis";
import { seedDispatch } from "./seedDispatch";
import { seedInspections } from "./seedInspections";
import { seedInvoices } from "./seedInvoices";
import { seedJobs } from "./seedJobs";
import { seedMessages } from "./seedMessages";
import { seedNotifications } from "./seedNotifications";
import { seedOrganizations } from "./seedOrganizations";
import { seedProviders } from "./seedProviders";
import { seedRequests } from "./seedRequests";

/** Each step may use the records of the steps before it. */
const SEED_STEPS = [
  seedOrganizations,
  seedProviders,
  seedRequests,
  seedDiagnosis,
  seedDispatch,
  seedJobs,
  seedInvoices,
  seedMessages,
  seedCommunity,
  seedAmenities,
  seedInspections,
  seedNotifications,
];

/** Fills empty emulators with the demo. The steps call trigger handlers themselves, in order and with past times. */
export async function seedDemo(seed: SeedContext, emulators: Emulators): Promise<void> {
  await emulators.setTriggersEnabled(false);
  for (const runStep of SEED_STEPS) {
    await runStep(seed);
    seed.setAge(null);
  }
  await emulators.setTriggersEnabled(true);
}
