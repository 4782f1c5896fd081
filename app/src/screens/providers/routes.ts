import type { ProfileSection } from "../../hooks/providers/useProviderForm";
import type { AreaRoutes } from "../../navigation/types";
import { ProviderProfileEditorScreen } from "./ProviderProfileEditorScreen";
import { ProviderProfileScreen } from "./ProviderProfileScreen";
import { ProviderSetupScreen } from "./ProviderSetupScreen";

export type ProviderParams = {
  ProviderSetup: undefined;
  ProviderProfile: undefined;
  ProviderProfileEditor: { section: ProfileSection };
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
  ProviderProfileEditor: {
    component: ProviderProfileEditorScreen,
    accountRoutes: ["provider"],
    path: "business-profile/:section",
  },
};
