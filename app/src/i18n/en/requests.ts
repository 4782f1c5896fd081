export const requestStrings = {} as const;

export const requestErrors = {
  too_many_duplicates: "That request has too many duplicates. Close this one on its own.",
} as const;
