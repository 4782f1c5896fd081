import type { DiagnosisModel } from "./diagnosisModel";

export function createChatCompletionsModel(_environment: NodeJS.ProcessEnv): DiagnosisModel {
  return {};
}
