import { z } from "zod";
import { createTextSchema } from "../common/schemas";

export const MIN_PASSWORD_LENGTH = 8;

const MAX_PASSWORD_LENGTH = 128;

/** An e-mail address as typed or pasted, parsed to lower case without surrounding spaces. */
export const emailSchema = createTextSchema(1, 254)
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "auth/invalid-email" }));

/** A password is never trimmed. Only a new one must meet the minimum length. */
export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});

export type Credentials = z.output<typeof signInSchema>;
