export const diagnosisOperations = {};

export type DiagnosisRefusalReason = never;
