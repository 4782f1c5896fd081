import { createChatCompletionsModel } from "@commonkeep/functions/services/chatCompletionsModel";
import type { DiagnosisModel } from "@commonkeep/functions/services/diagnosisModel";
import type { Firestore } from "firebase-admin/firestore";
import { keywordDiagnosisModel } from "./keywordDiagnosisModel";
import { readFakeServiceModes } from "./readFakeServiceModes";

/** Uses the real adapter if `DIAGNOSIS_MODEL_URL` is set, else the keyword classifier. The dev menu can make either fail. */
export function createDevDiagnosisModel(firestore: Firestore): DiagnosisModel {
  const model = process.env.DIAGNOSIS_MODEL_URL
    ? createChatCompletionsModel(process.env)
    : keywordDiagnosisModel;
  return {
    async diagnose(input, signal) {
      const { diagnosisModel: mode } = await readFakeServiceModes(firestore);
      if (mode === "timeout") return new Promise(() => {});
      if (mode === "error") throw new Error("The fake service mode of diagnosisModel is error");
      return model.diagnose(input, signal);
    },
  };
}
