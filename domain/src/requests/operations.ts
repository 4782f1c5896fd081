import { z } from "zod";
import { createTextSchema, idSchema, instantSchema, reasonSchema } from "../common/schemas";

export const handlerNameSchema = createTextSchema(2, 80);
export const noteTextSchema = createTextSchema(1, 2000);

export const requestOperations = {
  approveRequest: { input: z.object({ requestId: idSchema }), output: z.void() },
  rejectRequest: {
    input: z.object({ requestId: idSchema, reason: reasonSchema }),
    output: z.void(),
  },
  closeRequest: {
    input: z
      .object({
        requestId: idSchema,
        reason: reasonSchema,
        duplicateOfId: idSchema.nullish(),
        isFixed: z.boolean().nullish(),
      })
      .refine(({ requestId, duplicateOfId }) => requestId !== duplicateOfId, {
        path: ["duplicateOfId"],
        message: "must differ from requestId",
      })
      .refine(({ duplicateOfId, isFixed }) => !(duplicateOfId && isFixed), {
        path: ["isFixed"],
        message: "cannot be combined with duplicateOfId",
      }),
    output: z.void(),
  },
  handleRequestExternally: {
    input: z.object({
      requestId: idSchema,
      handlerName: handlerNameSchema,
      visitAt: instantSchema.nullish(),
    }),
    output: z.void(),
  },
  addRequestNote: {
    input: z.object({ requestId: idSchema, noteId: idSchema, text: noteTextSchema }),
    output: z.void(),
  },
  deleteRequestNote: {
    input: z.object({ requestId: idSchema, noteId: idSchema }),
    output: z.void(),
  },
};

export type RequestRefusalReason = "too_many_duplicates";
