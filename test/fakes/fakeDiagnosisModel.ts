import type { ModelDiagnosis } from "@commonkeep/domain/diagnosis/documents";
import type { DiagnosisModel } from "@commonkeep/functions/services/diagnosisModel";
import type { Firestore } from "firebase-admin/firestore";

export const FAKE_DIAGNOSIS: ModelDiagnosis = {
  title: "Kitchen sink leak",
  category: "plumbing",
  urgency: "high",
  likelyCause: "Worn washer at the drain trap",
  suggestedTrade: "plumber",
  confidence: 0.86,
};

/** A description that contains one of these selects that behavior. */
export const MODEL_MARKERS = { hang: "[model:hang]", error: "[model:error]" };

/** Answers with `FAKE_DIAGNOSIS`, unless the description holds one of `MODEL_MARKERS`. */
export function createFakeDiagnosisModel(_firestore: Firestore): DiagnosisModel {
  return {
    async diagnose({ description }) {
      if (description.includes(MODEL_MARKERS.hang)) return new Promise(() => {});
      if (description.includes(MODEL_MARKERS.error)) throw new Error("The fake model failed");
      return FAKE_DIAGNOSIS;
    },
  };
}
