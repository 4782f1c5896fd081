import type { OperationOutput, ParsedInput } from "@commonkeep/domain/operations";
import { enforceRateLimit } from "../core/rateLimits";
import { createRefusal, requireStatus } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { readManagedRequest } from "../requests/readManagedRequest";
import { assignRequestNumber } from "./assignRequestNumber";
import { consultModel, DIAGNOSIS_RATE_LIMIT } from "./consultModel";
import { recordIntake } from "./recordIntake";
import { recordModelResult } from "./recordModelResult";

export async function retryDiagnosis(
  { requestId }: ParsedInput<"retryDiagnosis">,
  context: OperationContext,
): Promise<OperationOutput<"retryDiagnosis">> {
  const { request } = await runAction(context, (action) =>
    readManagedRequest(action, requestId, context.uid),
  );
  if (request.diagnosisStatus === "ready") return { diagnosisStatus: "ready" };
  requireStatus(request, ["submitted"]);
  await enforceRateLimit(context, context.uid, DIAGNOSIS_RATE_LIMIT);

  // If the trigger never ran, the hazards must be stored before the model's urgency is.
  if (!request.hazards) await recordIntake(context, request);
  const result = await consultModel(context, request);
  if ("failure" in result && result.failure === "not_configured") {
    throw createRefusal("service_not_configured", "No diagnosis model is configured");
  }
  const diagnosisStatus = await recordModelResult(context, request, result);
  if (request.requestNumber === undefined) await assignRequestNumber(context.firestore, request);
  return { diagnosisStatus };
}
