import type { dispatchOperations } from "@commonkeep/domain/dispatch/operations";
import type { AreaFunctions } from "../core/types";
import { acceptOffer } from "./acceptOffer";
import { declineOffer } from "./declineOffer";
import { expireOffers } from "./expireOffers";
import { getTechnicianInviteCode } from "./getTechnicianInviteCode";
import { rankProviders } from "./rankProviders";
import { redeemTechnicianInvite } from "./redeemTechnicianInvite";
import { sendOffers } from "./sendOffers";
import { setProviderPreferred } from "./setProviderPreferred";
import { withdrawOffers } from "./withdrawOffers";

export const dispatchFunctions = {
  operations: {
    rankProviders,
    sendOffers,
    withdrawOffers,
    acceptOffer,
    declineOffer,
    setProviderPreferred,
    getTechnicianInviteCode,
    redeemTechnicianInvite,
  },
  triggers: {},
  scheduledJobs: { expireOffers: { intervalMinutes: 1, run: expireOffers } },
} satisfies AreaFunctions<keyof typeof dispatchOperations>;
