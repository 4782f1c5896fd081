import type { DiagnosisModel } from "@commonkeep/functions/services/diagnosisModel";
import type { Firestore } from "firebase-admin/firestore";

export function createDevDiagnosisModel(_firestore: Firestore): DiagnosisModel {
  return {};
}
