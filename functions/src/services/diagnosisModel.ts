export type DiagnosisModel = object;
