export const diagnosisStrings = {} as const;

export const diagnosisErrors = {} as const;
