export const notificationStrings = {} as const;

export const notificationErrors = {} as const;
