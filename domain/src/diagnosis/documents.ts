import type { Category, Trade, Urgency } from "../common/trades";

/** Ordered by how soon the safety steps must be read. */
export const HAZARDS = [
  "gas_leak",
  "carbon_monoxide",
  "fire_or_smoke",
  "electrical_arcing",
  "flooding",
  "sewage_backup",
  "elevator_entrapment",
  "structural_collapse",
] as const;
export type Hazard = (typeof HAZARDS)[number];

/** The model's validated output. */
export interface ModelDiagnosis {
  title: string;
  category: Category;
  urgency: Urgency;
  likelyCause: string;
  suggestedTrade: Trade;
  /** From 0 to 1. */
  confidence: number;
}

/** With source `manual`, `confidence` is 1 and `likelyCause` may be empty. */
export interface Diagnosis extends Omit<ModelDiagnosis, "title"> {
  requestId: string;
  source: "ai" | "manual";
}

/** The fields of a diagnosis that a manager can edit. */
export type Classification = Pick<
  Diagnosis,
  "category" | "urgency" | "suggestedTrade" | "likelyCause"
>;

export interface DiagnosisEdit {
  actorName: string;
  at: Date;
  /** Null when the request had no diagnosis. */
  before: Classification | null;
  after: Classification;
}

export type DiagnosisStatus = "ready" | "unavailable";

export type DiagnosisFailure = "timeout" | "model_error" | "rate_limited" | "not_configured";

/** The fields of a request that the diagnosis area writes. */
export interface RequestDiagnosisFields {
  /** Written once, at intake; its presence marks the intake as done. */
  hazards?: Hazard[];
  diagnosis?: Diagnosis;
  diagnosisStatus?: DiagnosisStatus;
  /** Why `diagnosisStatus` is `unavailable`; null once it is `ready`. */
  diagnosisFailure?: DiagnosisFailure | null;
  /** The model's answer, kept when a manager first edits it. */
  originalDiagnosis?: Diagnosis;
  /** Oldest first. */
  diagnosisEdits?: DiagnosisEdit[];
  /** When the request's only emergency notification was queued. */
  emergencyNotifiedAt?: Date;
}
