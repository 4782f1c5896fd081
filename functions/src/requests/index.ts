import type { requestOperations } from "@commonkeep/domain/requests/operations";
import type { AreaFunctions } from "../core/types";
import { addRequestNote } from "./addRequestNote";
import { approveRequest } from "./approveRequest";
import { closeRequest } from "./closeRequest";
import { deleteRequestNote } from "./deleteRequestNote";
import { handleRequestExternally } from "./handleRequestExternally";
import { rejectRequest } from "./rejectRequest";

export const requestFunctions = {
  operations: {
    addRequestNote,
    approveRequest,
    closeRequest,
    deleteRequestNote,
    handleRequestExternally,
    rejectRequest,
  },
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof requestOperations>;
