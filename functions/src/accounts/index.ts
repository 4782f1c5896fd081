import type { accountOperations } from "@commonkeep/domain/accounts/operations";
import type { AreaFunctions } from "../core/types";
import { createUserProfile } from "./createUserProfile";
import { syncDisplayName } from "./syncDisplayName";

export const accountFunctions = {
  operations: { createUserProfile },
  triggers: { syncDisplayName },
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof accountOperations>;
