import { randomUUID } from "node:crypto";
import { getReference } from "../core/documents";
import type { ServerContext } from "../core/types";
import { encodePhoto } from "./encodePhoto";

/** Stores the image `bytes` and returns its key. The key is random because knowing it grants access. */
export async function storePhoto(
  { firestore, services }: ServerContext,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  const key = randomUUID();
  await getReference(firestore, "photos", key).create({
    id: key,
    ownerId,
    ...(await encodePhoto(bytes)),
    createdAt: services.clock.now(),
  });
  return key;
}
