import type { accountOperations } from "@commonkeep/domain/accounts/operations";
import type { AreaFunctions } from "../core/types";
import { createUserProfile } from "./createUserProfile";
import { deleteAccount } from "./deleteAccount";
import { erasePersonalData } from "./erasePersonalData";
import { syncDisplayName } from "./syncDisplayName";

export const accountFunctions = {
  operations: { createUserProfile, deleteAccount },
  triggers: { erasePersonalData, syncDisplayName },
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof accountOperations>;
