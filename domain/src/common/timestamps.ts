function isTimestamp(value: object): value is { toDate(): Date } {
  return "toDate" in value && typeof value.toDate === "function";
}

/** Returns Firestore data with each timestamp, at any depth, replaced by a `Date`. */
export function convertTimestamps(value: unknown): unknown {
  if (
    typeof value !== "object" ||
    value === null ||
    ArrayBuffer.isView(value) ||
    value instanceof Date
  )
    return value;
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (isTimestamp(value)) return value.toDate();
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertTimestamps(child)]),
  );
}

/** Returns the stored `data` of a document as the code uses it: with its `id`, and with `Date`s. */
export function buildDocument<Document>(id: string, data: object): Document {
  return { ...(convertTimestamps(data) as object), id } as Document;
}
