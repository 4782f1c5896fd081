import type { diagnosisOperations } from "@commonkeep/domain/diagnosis/operations";
import { createUndiagnosedRequest } from "../factories/diagnosis";
import { createRequest } from "../factories/maintenance";
import type { Scenarios } from "./types";

export const diagnosisScenarios: Scenarios<keyof typeof diagnosisOperations> = {
  classifyRequest: {
    allowedActors: ["manager"],
    async prepare({ server, community }) {
      const request = await createRequest(server, community);
      return {
        requestId: request.id,
        category: "appliance",
        urgency: "normal",
        suggestedTrade: "appliance",
      };
    },
  },
  retryDiagnosis: {
    allowedActors: ["manager"],
    callsService: true,
    async prepare({ server, community }) {
      return { requestId: (await createUndiagnosedRequest(server, community)).id };
    },
  },
};
