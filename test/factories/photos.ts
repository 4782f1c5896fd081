import { getReference } from "@commonkeep/functions/core/documents";
import { randomUUID } from "node:crypto";
import type { TestServer } from "../support/testServer";

/** A plain blue JPEG of 8 × 6 pixels. */
export const SAMPLE_JPEG_BASE64 =
  "/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABAX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCsAcnv/9k=";

/** Stores a photo of `owner` and returns its key. */
export async function createPhoto(server: TestServer, owner: { id: string }): Promise<string> {
  const key = randomUUID();
  const image = Buffer.from(SAMPLE_JPEG_BASE64, "base64");
  await getReference(server.firestore, "photos", key).set({
    id: key,
    ownerId: owner.id,
    image,
    thumbnail: image,
    createdAt: new Date(),
  });
  return key;
}
