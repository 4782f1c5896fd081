import type { Firestore } from "firebase-admin/firestore";
import { getCollection, readPages } from "../core/documents";

/** Returns the photos that document a provider's work: each visit's result and each invoice's receipts. */
async function listWorkPhotoKeys(firestore: Firestore, providerId: string): Promise<Set<string>> {
  const photoKeys: string[] = [];
  const jobs = getCollection(firestore, "jobs").where("providerId", "==", providerId);
  for await (const page of readPages(jobs)) {
    const earlierVisits = page.flatMap(({ revisits = [] }) => revisits);
    const visits = [...page, ...earlierVisits.map(({ previousVisit }) => previousVisit)];
    photoKeys.push(...visits.flatMap(({ completionPhotoKeys }) => completionPhotoKeys));
  }
  const invoices = getCollection(firestore, "invoices").where("providerId", "==", providerId);
  for await (const page of readPages(invoices)) {
    photoKeys.push(...page.flatMap(({ receiptPhotoKeys }) => receiptPhotoKeys));
  }
  return new Set(photoKeys);
}

async function isInOrganizationRecord(firestore: Firestore, photoKey: string): Promise<boolean> {
  const queries = [
    firestore.collection("requests").where("photoKeys", "array-contains", photoKey),
    firestore.collection("inspections").where("photoKeys", "array-contains", photoKey),
    firestore.collection("amenities").where("coverPhotoKey", "==", photoKey),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().limit(1).get()));
  return snapshots.some((snapshot) => !snapshot.empty);
}

/** Deletes each photo that `uid` uploaded, unless a record that an organization keeps still shows it. */
export async function erasePhotos(firestore: Firestore, uid: string): Promise<void> {
  const workPhotoKeys = await listWorkPhotoKeys(firestore, uid);
  // `select` leaves out the image bytes.
  const photos = await firestore.collection("photos").where("ownerId", "==", uid).select().get();
  for (const { id: photoKey, ref } of photos.docs) {
    const isKept =
      workPhotoKeys.has(photoKey) || (await isInOrganizationRecord(firestore, photoKey));
    if (!isKept) await ref.delete();
  }
}
