import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import type { RateLimit } from "../core/rateLimits";
import type { ServerContext } from "../core/types";
import { readPhotoImages } from "../photos/readPhotoImages";
import { callDiagnosisModel, type ModelResult } from "./callDiagnosisModel";

/** Counts the model calls that one user causes, by filing requests or by retrying. */
export const DIAGNOSIS_RATE_LIMIT: RateLimit = { action: "diagnosis", maxPerHour: 120 };

/** Sends the description, location and photos of `request` to the model. */
export async function consultModel(
  { firestore, services }: ServerContext,
  { description, locationInUnit, photoKeys }: MaintenanceRequest,
): Promise<ModelResult> {
  const photos = await readPhotoImages(firestore, photoKeys);
  return callDiagnosisModel(services.diagnosisModel, { description, locationInUnit, photos });
}
