import type { ModelDiagnosis } from "@commonkeep/domain/diagnosis/documents";

/** Everything that a model receives about a request: no name, unit, address or entry note. */
export interface DiagnosisInput {
  description: string;
  locationInUnit: string;
  /** JPEG bytes. */
  photos: Uint8Array[];
}

export interface DiagnosisModel {
  /** Rejects unless the model gives a complete, valid answer. `signal` aborts at the deadline. */
  diagnose(input: DiagnosisInput, signal: AbortSignal): Promise<ModelDiagnosis>;
}
