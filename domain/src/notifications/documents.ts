/** The kinds that a user can mute, except `emergency`. */
export const NOTIFICATION_KINDS = [
  "emergency",
  "requests",
  "offers",
  "jobs",
  "invoices",
  "messages",
  "community",
  "bookings",
  "inspections",
  "account",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NOTIFICATION_TARGET_TYPES = [
  "request",
  "offer",
  "job",
  "invoice",
  "thread",
  "announcement",
  "event",
  "booking",
  "inspection",
  "membership",
  "organization",
  "providerProfile",
  "technicians",
] as const;

/** What a tap on a notification opens. `id` is the id of the record of that `type`. */
export interface NotificationTarget {
  type: (typeof NOTIFICATION_TARGET_TYPES)[number];
  id: string;
}

export interface UserNotification {
  id: string;
  orgId: string | null;
  kind: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
  /** False for a record that is only shown in the app. */
  shouldPush: boolean;
  createdAt: Date;
  readAt: Date | null;
  /** Set by the delivery, so that a repeated trigger does not push again. */
  pushedAt?: Date;
}

export const PUSH_PLATFORMS = ["ios", "android"] as const;

export interface PushDevice {
  /** An APNs token on iOS, an FCM token on Android. */
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
}

/** Names the one account that holds a device token. */
export interface PushTokenOwner {
  /** The SHA-256 hash of the token. */
  id: string;
  userId: string;
}

/** The fields of a user that the notifications area reads and writes. */
export interface UserNotificationFields {
  /** False mutes pushes of that kind; an absent kind is enabled. */
  notificationSettings?: Partial<Record<NotificationKind, boolean>>;
  /** Most recently registered first. */
  pushDevices?: PushDevice[];
  /** The token of the first of `pushDevices`. */
  pushToken?: string | null;
}

export interface NotificationDocuments {
  notifications: UserNotification;
  pushTokenOwners: PushTokenOwner;
}

/** Returns whether `user` is alerted to notifications of `kind`. An emergency cannot be muted. */
export function isKindEnabled(user: UserNotificationFields, kind: NotificationKind): boolean {
  return kind === "emergency" || user.notificationSettings?.[kind] !== false;
}
