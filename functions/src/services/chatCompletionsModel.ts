import { createRefusal } from "../core/refusals";
import type { DiagnosisModel } from "./diagnosisModel";
import { DIAGNOSIS_INSTRUCTIONS, modelDiagnosisSchema } from "./diagnosisPrompt";

const MAX_RETRY_COUNT = 1;
const MAX_OUTPUT_TOKEN_COUNT = 1024;

/** Calls the OpenAI-compatible chat completions endpoint under `DIAGNOSIS_MODEL_URL`. */
export function createChatCompletionsModel(environment: NodeJS.ProcessEnv): DiagnosisModel {
  return {
    async diagnose({ description, locationInUnit, photos }, signal) {
      const { DIAGNOSIS_MODEL_URL: baseURL, DIAGNOSIS_MODEL_NAME: modelName } = environment;
      if (!baseURL || !modelName) {
        throw createRefusal(
          "service_not_configured",
          "DIAGNOSIS_MODEL_URL and DIAGNOSIS_MODEL_NAME must both be set",
        );
      }
      const [{ generateText, Output }, { createOpenAICompatible }] = await Promise.all([
        import("ai"),
        import("@ai-sdk/openai-compatible"),
      ]);
      const provider = createOpenAICompatible({
        name: "diagnosis",
        baseURL,
        apiKey: environment.DIAGNOSIS_MODEL_API_KEY,
        supportsStructuredOutputs: true,
      });
      const result = await generateText({
        model: provider.chatModel(modelName),
        system: DIAGNOSIS_INSTRUCTIONS,
        messages: [
          {
            role: "user",
            content: [
              { type: "text", text: JSON.stringify({ description, location: locationInUnit }) },
              ...photos.map((image) => ({
                type: "image" as const,
                image,
                mediaType: "image/jpeg",
              })),
            ],
          },
        ],
        output: Output.object({ name: "diagnosis", schema: modelDiagnosisSchema }),
        temperature: 0,
        maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
        maxRetries: MAX_RETRY_COUNT,
        abortSignal: signal,
      });
      if (result.finishReason !== "stop") {
        throw new Error(`The completion has finish reason ${result.finishReason}; expected stop`);
      }
      return result.output;
    },
  };
}
