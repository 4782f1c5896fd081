import { z } from "zod";
import { NOTIFICATION_TARGET_TYPES } from "./documents";

/** The ids of the Android channels that the phone creates and the server addresses. */
export const PUSH_CHANNEL_IDS = { emergency: "emergency", standard: "updates" } as const;

/** What a push carries so that a tap can open its screen. FCM allows only flat strings. */
export const pushDataSchema = z.object({
  notificationId: z.string(),
  userId: z.string(),
  /** Empty for a notification outside any organization. */
  orgId: z.string(),
  targetType: z.enum(NOTIFICATION_TARGET_TYPES),
  targetId: z.string(),
});

export type PushData = z.infer<typeof pushDataSchema>;
