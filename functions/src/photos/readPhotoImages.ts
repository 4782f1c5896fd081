import type { PhotoSize } from "@commonkeep/domain/photos/photoFormat";
import type { Firestore } from "firebase-admin/firestore";

const FIELD_BY_SIZE = { full: "image", thumbnail: "thumbnail" } as const;

/** Returns the JPEG bytes of `keys`, in order. A key without a stored photo is skipped. */
export async function readPhotoImages(
  firestore: Firestore,
  keys: readonly string[],
  size: PhotoSize = "full",
): Promise<Uint8Array[]> {
  if (keys.length === 0) return [];
  const field = FIELD_BY_SIZE[size];
  const references = keys.map((key) => firestore.collection("photos").doc(key));
  const snapshots = await firestore.getAll(...references, { fieldMask: [field] });
  return snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => snapshot.get(field) as Uint8Array);
}
