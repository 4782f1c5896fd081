export const DELETED_ACCOUNT_NAME = "Deleted account";

/** Each field that holds a copy of a person's name, with the sibling field that may hold their uid. */
const ID_FIELDS_BY_NAME_FIELD = new Map([
  ["actorName", "actorId"],
  ["applicantName", "applicantId"],
  ["authorName", "authorId"],
  ["dispatcherName", "dispatcherId"],
  ["managerName", "managerId"],
  ["providerName", "providerId"],
  ["reporterName", "reporterId"],
  ["residentName", "residentId"],
  ["reviewerName", "reviewerId"],
  ["senderName", "senderId"],
  ["submitterName", "submitterId"],
]);

interface Person {
  id: string;
  displayName: string;
}

/** A stored uid decides. Only a name without one, as in a timeline, is matched by its text. */
function isNameOf(person: Person, record: Record<string, unknown>, field: string): boolean {
  const idField = ID_FIELDS_BY_NAME_FIELD.get(field);
  if (!idField) return false;
  return record[idField] ? record[idField] === person.id : record[field] === person.displayName;
}

/** Returns `value` with each copy of the name of `person`, at any depth, replaced by `DELETED_ACCOUNT_NAME`. */
export function anonymizeNames<Value>(value: Value, person: Person): Value {
  if (Array.isArray(value)) return value.map((item) => anonymizeNames(item, person)) as Value;
  if (typeof value !== "object" || value === null || value instanceof Date) return value;
  const record = value as Record<string, unknown>;
  const entries = Object.entries(record).map(([field, child]) => [
    field,
    isNameOf(person, record, field) ? DELETED_ACCOUNT_NAME : anonymizeNames(child, person),
  ]);
  return Object.fromEntries(entries) as Value;
}
