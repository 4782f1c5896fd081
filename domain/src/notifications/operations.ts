import { z } from "zod";
import { PUSH_PLATFORMS } from "./documents";

const MAX_TOKEN_LENGTH = 4096;

const tokenSchema = z.string().trim().min(1).max(MAX_TOKEN_LENGTH);
const platformSchema = z.enum(PUSH_PLATFORMS);

export const notificationOperations = {
  savePushToken: {
    input: z.object({ token: tokenSchema, platform: platformSchema }),
    output: z.void(),
  },
  deletePushToken: {
    input: z.object({ token: tokenSchema, platform: platformSchema.nullish() }),
    output: z.void(),
  },
};

export type NotificationRefusalReason = never;
