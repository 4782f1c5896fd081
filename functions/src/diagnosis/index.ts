import type { diagnosisOperations } from "@commonkeep/domain/diagnosis/operations";
import type { AreaFunctions } from "../core/types";
import { classifyRequest } from "./classifyRequest";
import { diagnoseRequest } from "./diagnoseRequest";
import { processMissedRequests } from "./processMissedRequests";
import { retryDiagnosis } from "./retryDiagnosis";

export const diagnosisFunctions = {
  operations: { classifyRequest, retryDiagnosis },
  triggers: { diagnoseRequest },
  scheduledJobs: { processMissedRequests },
} satisfies AreaFunctions<keyof typeof diagnosisOperations>;
