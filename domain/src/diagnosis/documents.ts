import type { Category, Trade, Urgency } from "../common/trades";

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

export interface Diagnosis extends Omit<ModelDiagnosis, "title"> {
  requestId: string;
  source: "ai" | "manual";
}

/** The fields of a request that the diagnosis area writes. */
export interface RequestDiagnosisFields {
  hazards?: Hazard[];
  diagnosis?: Diagnosis;
  diagnosisStatus?: "ready" | "unavailable";
}
