import { z } from "zod";
import { idSchema, reasonSchema } from "../common/schemas";

const threadAddressSchema = z
  .object({ orgId: idSchema.nullish(), memberId: idSchema.nullish(), jobId: idSchema.nullish() })
  .transform(({ orgId, memberId, jobId }, context) => {
    if (jobId && !memberId) return { jobId };
    if (orgId && !jobId) return { orgId, memberId };
    context.addIssue({ code: "custom", message: "Expected orgId, orgId and memberId, or jobId" });
    return z.NEVER;
  });

export const messageOperations = {
  getOrCreateThread: { input: threadAddressSchema, output: z.custom<{ threadId: string }>() },
  setProviderBlocked: {
    input: z.object({ orgId: idSchema, providerId: idSchema, isBlocked: z.boolean() }),
    output: z.void(),
  },
  reportMessage: {
    input: z.object({ threadId: idSchema, messageId: idSchema, reason: reasonSchema }),
    output: z.custom<{ reportId: string }>(),
  },
  resolveMessageReport: {
    input: z.object({ reportId: idSchema, removeMessage: z.boolean() }),
    output: z.void(),
  },
};

export type MessageRefusalReason = never;
