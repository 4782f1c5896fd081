import { accountScenarios } from "./accounts";
import { amenityScenarios } from "./amenities";
import { communityScenarios } from "./community";
import { diagnosisScenarios } from "./diagnosis";
import { dispatchScenarios } from "./dispatch";
import { inspectionScenarios } from "./inspections";
import { invoiceScenarios } from "./invoices";
import { jobScenarios } from "./jobs";
import { messageScenarios } from "./messages";
import { notificationScenarios } from "./notifications";
import { organizationScenarios } from "./organizations";
import { providerScenarios } from "./providers";
import { requestScenarios } from "./requests";
import type { Scenario } from "./types";

export const scenarios: Record<string, Scenario> = {
  ...accountScenarios,
  ...amenityScenarios,
  ...communityScenarios,
  ...diagnosisScenarios,
  ...dispatchScenarios,
  ...inspectionScenarios,
  ...invoiceScenarios,
  ...jobScenarios,
  ...messageScenarios,
  ...notificationScenarios,
  ...organizationScenarios,
  ...providerScenarios,
  ...requestScenarios,
};
