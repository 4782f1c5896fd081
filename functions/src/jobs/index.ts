import type { jobOperations } from "@commonkeep/domain/jobs/operations";
import type { AreaFunctions } from "../core/types";
import { answerCapRequest } from "./answerCapRequest";
import { cancelJob } from "./cancelJob";
import { closeJobWithoutPayment } from "./closeJobWithoutPayment";
import { completeJob } from "./completeJob";
import { confirmJob } from "./confirmJob";
import { getJobContacts } from "./getJobContacts";
import { requestCapIncrease } from "./requestCapIncrease";
import { requestRevisit } from "./requestRevisit";
import { scheduleJob } from "./scheduleJob";
import { startJob } from "./startJob";
import { submitResidentFeedback } from "./submitResidentFeedback";

export const jobFunctions = {
  operations: {
    answerCapRequest,
    cancelJob,
    closeJobWithoutPayment,
    completeJob,
    confirmJob,
    getJobContacts,
    requestCapIncrease,
    requestRevisit,
    scheduleJob,
    startJob,
    submitResidentFeedback,
  },
  triggers: {},
  scheduledJobs: {},
} satisfies AreaFunctions<keyof typeof jobOperations>;
