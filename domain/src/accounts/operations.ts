import { z } from "zod";
import { createTextSchema, emptyInputSchema } from "../common/schemas";
import { ROLES } from "./documents";

export const displayNameSchema = createTextSchema(1, 80);

export const accountOperations = {
  createUserProfile: {
    input: z.object({ role: z.enum(ROLES), displayName: displayNameSchema }),
    output: z.void(),
  },
  deleteAccount: { input: emptyInputSchema, output: z.void() },
};

export type AccountRefusalReason = "role_already_set" | "open_jobs";
