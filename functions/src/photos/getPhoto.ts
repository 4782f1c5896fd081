import { idSchema } from "@commonkeep/domain/common/schemas";
import { photoSizeSchema } from "@commonkeep/domain/photos/photoFormat";
import type { IncomingMessage, ServerResponse } from "node:http";
import { z } from "zod";
import type { ServerContext } from "../core/types";
import { readPhotoImages } from "./readPhotoImages";

const querySchema = z.object({ key: idSchema, size: photoSizeSchema.default("full") });

async function hasValidIdToken({ headers }: IncomingMessage, { services }: ServerContext) {
  const idToken = headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return false;
  return services.auth.verifyIdToken(idToken).then(
    () => true,
    () => false,
  );
}

function sendError(response: ServerResponse, statusCode: number, message: string): void {
  response.writeHead(statusCode, { "content-type": "text/plain", "cache-control": "no-store" });
  response.end(message);
}

/** Serves `GET ?key=<key>&size=full|thumbnail` to a caller with an ID token in the Authorization header. */
export async function getPhoto(
  request: IncomingMessage,
  response: ServerResponse,
  context: ServerContext,
): Promise<void> {
  if (request.method !== "GET") return sendError(response, 405, "The method must be GET");
  if (!(await hasValidIdToken(request, context)))
    return sendError(response, 401, "The request carries no valid ID token");

  const searchParams = new URLSearchParams(request.url?.split("?")[1]);
  const query = querySchema.safeParse(Object.fromEntries(searchParams)).data;
  if (!query) return sendError(response, 400, "Expected key, and size full or thumbnail");

  const [image] = await readPhotoImages(context.firestore, [query.key], query.size);
  if (!image) return sendError(response, 404, "No photo has this key");
  response.writeHead(200, {
    "content-type": "image/jpeg",
    "content-length": image.length,
    "cache-control": "private, max-age=31536000, immutable",
    "x-content-type-options": "nosniff",
  });
  response.end(image);
}
