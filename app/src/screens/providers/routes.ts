import type { AreaRoutes } from "../../navigation/types";
import { ProviderProfileScreen } from "./ProviderProfileScreen";
import { ProviderSetupScreen } from "./ProviderSetupScreen";

export type ProviderParams = {
  ProviderSetup: undefined;
  ProviderProfile: undefined;
};

export const providerRoutes: AreaRoutes<ProviderParams> = {
  ProviderSetup: {
    component: ProviderSetupScreen,
    accountRoutes: ["providerSetup"],
    path: "provider-setup",
  },
  ProviderProfile: {
    component: ProviderProfileScreen,
    accountRoutes: ["provider"],
    path: "business-profile",
  },
};
