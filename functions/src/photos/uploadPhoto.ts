import {
  MAX_UPLOAD_BYTES,
  uploadPhotoInputSchema,
  type UploadPhotoOutput,
} from "@commonkeep/domain/photos/photoFormat";
import { enforceRateLimit } from "../core/rateLimits";
import { createRefusal } from "../core/refusals";
import type { ServerContext } from "../core/types";
import { storePhoto } from "./storePhoto";

export const UPLOAD_RATE_LIMIT = { action: "uploadPhoto", maxPerHour: 120 };

export async function uploadPhoto(
  rawInput: unknown,
  uid: string,
  context: ServerContext,
): Promise<UploadPhotoOutput> {
  const input = uploadPhotoInputSchema.safeParse(rawInput).data;
  if (!input) throw createRefusal("invalid_input", "base64 must be a non-empty string");
  const bytes = Buffer.from(input.base64, "base64");
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw createRefusal(
      "invalid_input",
      `The photo has ${bytes.length} bytes; the limit is ${MAX_UPLOAD_BYTES}`,
    );
  }
  await enforceRateLimit(context, uid, UPLOAD_RATE_LIMIT);
  return { key: await storePhoto(context, uid, bytes) };
}
