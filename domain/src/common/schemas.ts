import { DateTime } from "luxon";
import { z } from "zod";

export const MAX_PHOTO_COUNT = 8;
export const MAX_REASON_LENGTH = 500;

/** A document id or uid. The pattern excludes `/`, so an id cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/, "invalid_id");

export const photoKeysSchema = z.array(idSchema).max(MAX_PHOTO_COUNT);

/**
 * An ISO 8601 instant with an offset, parsed to a `Date`. The bounds keep it, and times derived
 * from it, within the range of a Firestore timestamp.
 */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date("1900-01-01")).max(new Date("3000-01-01")));

/** A calendar date, `yyyy-mm-dd`. */
export const dateSchema = z
  .string()
  .refine((text) => DateTime.fromFormat(text, "yyyy-MM-dd").isValid, "invalid_date");

/** Trimmed text of `minLength` to `maxLength` characters. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().trim().min(minLength).max(maxLength);
}

/** Trimmed text that may be omitted. Absent, `null` and blank input all parse to `null`. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(0, maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const reasonSchema = createTextSchema(5, MAX_REASON_LENGTH);

/** A phone number as typed. Absent or blank input parses to `null`. */
export const optionalPhoneSchema = createOptionalTextSchema(32).refine(
  (text) => text === null || /^\+?(?:[\s().-]*\d){7,15}(?:\s*(?:x|ext\.?)\s*\d{1,6})?$/i.test(text),
  "invalid_phone",
);

/** The input of an operation that takes no arguments. A callable sends that as `null`. */
export const emptyInputSchema = z.object({}).nullish();
