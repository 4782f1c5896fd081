import type { AreaRoutes } from "../../navigation/types";
import { MatchScreen } from "./MatchScreen";
import { OfferDetailScreen } from "./OfferDetailScreen";
import { OwnTechniciansScreen } from "./OwnTechniciansScreen";
import { ProviderOrganizationsScreen } from "./ProviderOrganizationsScreen";

export type DispatchParams = {
  Match: { requestId: string };
  OfferDetail: { offerId: string };
  OwnTechnicians: undefined;
  ProviderOrganizations: undefined;
};

export const dispatchRoutes: AreaRoutes<DispatchParams> = {
  Match: { component: MatchScreen, accountRoutes: ["manager"], path: "requests/:requestId/match" },
  OfferDetail: {
    component: OfferDetailScreen,
    accountRoutes: ["provider"],
    path: "offers/:offerId",
  },
  OwnTechnicians: {
    component: OwnTechniciansScreen,
    accountRoutes: ["manager"],
    path: "technicians",
  },
  ProviderOrganizations: {
    component: ProviderOrganizationsScreen,
    accountRoutes: ["provider"],
    path: "clients",
  },
};
