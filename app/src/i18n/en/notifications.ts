import type { NotificationKind } from "@commonkeep/domain/notifications/documents";

export const notificationStrings = {
  title: "Notifications",
  unreadCount: "{{count}} unread",
  allRead: "You're all caught up",
  markAllRead: "Mark all as read",
  unread: "Unread",
  messageCount: "{{count}} messages",
  dismiss: "Dismiss",
  bannerLabel: "New notification: {{title}}",
  empty: {
    title: "Nothing new",
    message: "When something needs you, or there's news on a repair, it shows up here.",
  },
  prompt: {
    title: "Get notified when it's your turn",
    reasons: {
      member: "We'll tell you when a technician is coming and when someone replies.",
      manager: "We'll tell you about emergencies, new requests, invoices and replies.",
      provider: "We'll tell you about new offers before they expire, replies and payments.",
    },
  },
  refusal: {
    title: "Notifications are off",
    message:
      "You'll still see badges in the app. To be alerted while it's closed, turn on notifications in Settings.",
    turnOn: "Turn on notifications",
  },
  channels: { emergency: "Emergencies", standard: "Updates and messages" },
  settings: {
    title: "Notification settings",
    heading: "Alert me about",
    alwaysOn: "Always on",
    footer: "Anything you turn off still appears under the bell, without an alert.",
  },
  kinds: {
    emergency: { title: "Emergencies", detail: "These can't be turned off" },
    requests: { title: "Requests", detail: "New, approved and closed" },
    offers: { title: "Offers", detail: "Sent, accepted and expired" },
    jobs: { title: "Jobs", detail: "Visits and finished work" },
    invoices: { title: "Invoices", detail: "Submitted, disputed and paid" },
    messages: { title: "Messages", detail: "New chat messages" },
    community: { title: "Community", detail: "Announcements and events" },
    bookings: { title: "Bookings", detail: "Reminders and changes" },
    inspections: { title: "Inspections", detail: "Due, submitted and reviewed" },
    account: { title: "Account", detail: "People, access and your profile" },
  } satisfies Record<NotificationKind, { title: string; detail: string }>,
} as const;

export const notificationErrors = {} as const;
