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

/** What a tap on a notification opens. `id` is the id of the record of that `type`. */
export interface NotificationTarget {
  type:
    | "request"
    | "offer"
    | "job"
    | "invoice"
    | "thread"
    | "announcement"
    | "event"
    | "booking"
    | "inspection"
    | "membership"
    | "organization"
    | "providerProfile";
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
}

/** The fields of a user that the notifications area reads and writes. */
export interface UserNotificationFields {
  /** False mutes pushes of that kind; an absent kind is enabled. */
  notificationSettings?: Partial<Record<NotificationKind, boolean>>;
}

export interface NotificationDocuments {
  notifications: UserNotification;
}
