import { z } from "zod";
import { clearUserValues, readUserValue, removeUserValues, writeUserValue } from "./userStorage";

const NAME_PREFIX = "mirror/";
const INDEX_NAME = `${NAME_PREFIX}index`;
const MAX_ENTRY_COUNT = 200;
/** Android limits AsyncStorage to 6 MB, which drafts share. */
const MAX_TOTAL_LENGTH = 2_000_000;

/** Most recently written first. */
const indexSchema = z.array(z.object({ key: z.string(), length: z.number() }));
const entrySchema = z.object({
  savedAt: z.date(),
  documents: z.array(z.looseObject({ id: z.string() })),
});

export type MirrorEntry = z.infer<typeof entrySchema>;

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Serializes updates, which all rewrite the index. The mirror is a cache, so a failed update is dropped. */
function enqueueUpdate(update: () => Promise<unknown>): Promise<unknown> {
  lastUpdate = lastUpdate.then(update).catch(() => undefined);
  return lastUpdate;
}

async function readIndex(uid: string) {
  return indexSchema.safeParse(await readUserValue(uid, INDEX_NAME)).data ?? [];
}

export async function readMirror(uid: string, key: string): Promise<MirrorEntry | undefined> {
  return entrySchema.safeParse(await readUserValue(uid, NAME_PREFIX + key)).data;
}

/** Finds the newest copy of a document in any entry of its collection, so that a list's details open offline. */
export async function findMirroredDocument(
  uid: string,
  collectionPath: string,
  documentId: string,
) {
  for (const { key } of await readIndex(uid)) {
    if (!key.startsWith(`${collectionPath}?`)) continue;
    const entry = await readMirror(uid, key);
    const document = entry?.documents.find(({ id }) => id === documentId);
    if (entry && document) return { savedAt: entry.savedAt, documents: [document] };
  }
  return undefined;
}

/** Stores `documents` under `key` and evicts the oldest entries beyond the limits. */
export function writeMirror(
  uid: string,
  key: string,
  documents: readonly { id: string }[],
): Promise<unknown> {
  return enqueueUpdate(async () => {
    const length = await writeUserValue(uid, NAME_PREFIX + key, { savedAt: new Date(), documents });
    const index = [{ key, length }, ...(await readIndex(uid)).filter((entry) => entry.key !== key)];
    let totalLength = 0;
    const retainedEntries = index
      .slice(0, MAX_ENTRY_COUNT)
      .filter((entry) => (totalLength += entry.length) <= MAX_TOTAL_LENGTH);
    await writeUserValue(uid, INDEX_NAME, retainedEntries);
    await removeUserValues(
      uid,
      index.slice(retainedEntries.length).map((entry) => NAME_PREFIX + entry.key),
    );
  });
}

export function removeMirror(uid: string, key: string): Promise<unknown> {
  return enqueueUpdate(() => removeUserValues(uid, [NAME_PREFIX + key]));
}

/** Deletes the whole mirror of `uid`, after any update that is still queued. */
export function clearMirror(uid: string): Promise<unknown> {
  return enqueueUpdate(() => clearUserValues(uid, NAME_PREFIX));
}
