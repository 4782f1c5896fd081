import { DateTime } from "luxon";
import type { UserNotification } from "./documents";

/** One row of the notification center: a notification, or one day's messages of one thread. */
export interface NotificationRow {
  newest: UserNotification;
  count: number;
  unreadIds: string[];
}

export interface NotificationDay {
  /** The date in the reader's time zone, `yyyy-mm-dd`. */
  id: string;
  date: Date;
  rows: NotificationRow[];
}

function isSameChat(first: UserNotification, second: UserNotification): boolean {
  return (
    first.kind === "messages" && second.kind === "messages" && first.target.id === second.target.id
  );
}

/** Groups `notifications`, which are ordered newest first, by day. */
export function groupNotificationsByDay(
  notifications: readonly UserNotification[],
): NotificationDay[] {
  const days = new Map<string, NotificationDay>();
  for (const notification of notifications) {
    const id = DateTime.fromJSDate(notification.createdAt).toFormat("yyyy-MM-dd");
    const day = days.get(id) ?? { id, date: notification.createdAt, rows: [] };
    days.set(id, day);

    const unreadIds = notification.readAt ? [] : [notification.id];
    const chatRow = day.rows.find(({ newest }) => isSameChat(newest, notification));
    if (chatRow) {
      chatRow.count += 1;
      chatRow.unreadIds.push(...unreadIds);
    } else {
      day.rows.push({ newest: notification, count: 1, unreadIds });
    }
  }
  return [...days.values()];
}
