import type { AreaRoutes } from "../../navigation/types";
import { AccountScreen } from "./AccountScreen";
import { ProfileSetupScreen } from "./ProfileSetupScreen";
import { SignInScreen } from "./SignInScreen";

export type AccountParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Account: undefined;
};

export const accountRoutes: AreaRoutes<AccountParams> = {
  SignIn: { component: SignInScreen, accountRoutes: ["signedOut"], path: "sign-in" },
  ProfileSetup: {
    component: ProfileSetupScreen,
    accountRoutes: ["profileSetup"],
    path: "profile-setup",
  },
  Account: {
    component: AccountScreen,
    accountRoutes: ["manager", "member", "provider", "application", "join", "providerSetup"],
    path: "account",
  },
};
