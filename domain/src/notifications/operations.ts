export const notificationOperations = {};

export type NotificationRefusalReason = never;
