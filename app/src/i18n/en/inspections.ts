export const inspectionStrings = {} as const;

export const inspectionErrors = {} as const;
