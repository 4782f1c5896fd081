import { DIAGNOSIS_TIMEOUT_MS } from "@commonkeep/domain/diagnosis/diagnosisState";
import type { DiagnosisFailure, ModelDiagnosis } from "@commonkeep/domain/diagnosis/documents";
import * as logger from "firebase-functions/logger";
import { isRefusal } from "../core/refusals";
import type { DiagnosisInput, DiagnosisModel } from "../services/diagnosisModel";

export type ModelResult = { answer: ModelDiagnosis } | { failure: DiagnosisFailure };

function classifyError(error: unknown): DiagnosisFailure {
  if (isRefusal(error, "service_not_configured")) return "not_configured";
  // The message of a model error can quote the resident's text, so only its name and status are logged.
  const { name, statusCode } = Object(error) as { name?: string; statusCode?: number };
  logger.warn("The diagnosis model failed", { errorName: name, statusCode });
  return "model_error";
}

/** Calls `model` under one deadline, which holds even if the model ignores its abort signal. Never rejects. */
export async function callDiagnosisModel(
  model: DiagnosisModel,
  input: DiagnosisInput,
  timeoutMs = DIAGNOSIS_TIMEOUT_MS,
): Promise<ModelResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const deadline = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(controller.signal.reason));
  });
  try {
    return { answer: await Promise.race([model.diagnose(input, controller.signal), deadline]) };
  } catch (error) {
    return { failure: controller.signal.aborted ? "timeout" : classifyError(error) };
  } finally {
    clearTimeout(timer);
  }
}
