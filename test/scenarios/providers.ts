import type { providerOperations } from "@commonkeep/domain/providers/operations";
import type { Scenarios } from "./types";

export const providerScenarios: Scenarios<keyof typeof providerOperations> = {
  saveProviderProfile: {
    allowedActors: ["provider", "otherProvider"],
    async prepare({ provider }) {
      const { businessName, trades, address, radiusKm, licenceNo } = provider.profile;
      return { businessName, trades, address, radiusKm, licenceNo, insuranceExpiry: "2098-06-30" };
    },
  },
};
