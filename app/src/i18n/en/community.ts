export const communityStrings = {
  calendarRefusal: {
    title: "Calendar access is off",
    message: "To add events to your calendar, allow calendar access in Settings.",
  },
} as const;

export const communityErrors = {} as const;
