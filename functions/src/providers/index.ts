import type { providerOperations } from "@commonkeep/domain/providers/operations";
import type { AreaFunctions } from "../core/types";
import { remindInsuranceExpiry } from "./remindInsuranceExpiry";
import { saveProviderProfile } from "./saveProviderProfile";

export const providerFunctions = {
  operations: { saveProviderProfile },
  triggers: {},
  scheduledJobs: { remindInsuranceExpiry },
} satisfies AreaFunctions<keyof typeof providerOperations>;
