import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { setTimeout as delay } from "node:timers/promises";
import { consumeRateLimit } from "../core/rateLimits";
import type { ServerContext } from "../core/types";
import { assignRequestNumber } from "./assignRequestNumber";
import type { ModelResult } from "./callDiagnosisModel";
import { consultModel, DIAGNOSIS_RATE_LIMIT } from "./consultModel";
import { recordIntake } from "./recordIntake";
import { recordModelResult } from "./recordModelResult";

/** A diagnosis that arrives within this time is stored before numbering starts. */
const NUMBERING_DELAY_MS = 250;

async function diagnoseIfPending(
  context: ServerContext,
  request: MaintenanceRequest,
  isWithinRateLimit: boolean,
): Promise<void> {
  if (request.diagnosisStatus || request.status !== "submitted") return;
  const result: ModelResult = isWithinRateLimit
    ? await consultModel(context, request)
    : { failure: "rate_limited" };
  await recordModelResult(context, request, result);
}

/** Runs whichever of intake, diagnosis and numbering `submission` still lacks, most urgent first. */
export async function processRequest(
  context: ServerContext,
  submission: MaintenanceRequest,
): Promise<void> {
  if (submission.diagnosisStatus && submission.requestNumber !== undefined) return;
  const [request, isWithinRateLimit] = await Promise.all([
    recordIntake(context, submission),
    consumeRateLimit(context, submission.reporterId, DIAGNOSIS_RATE_LIMIT),
  ]);
  if (!request) return;

  const pendingDiagnosis = diagnoseIfPending(context, request, isWithinRateLimit);
  await Promise.race([pendingDiagnosis, delay(NUMBERING_DELAY_MS)]);
  await Promise.all([pendingDiagnosis, assignRequestNumber(context.firestore, request)]);
}
