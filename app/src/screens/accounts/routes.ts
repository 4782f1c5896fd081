import type { AreaRoutes } from "../../navigation/types";
import { AccountScreen } from "./AccountScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { ProfileSetupScreen } from "./ProfileSetupScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export type AccountParams = {
  SignIn: undefined;
  SignUp: undefined;
  /** What a join link opens while signed out. */
  InvitedSignUp: { code?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  ProfileSetup: undefined;
  Account: undefined;
  DeleteAccount: undefined;
};

const ROUTES_WITH_PROFILE = [
  "manager",
  "member",
  "provider",
  "application",
  "join",
  "providerSetup",
] as const;

export const accountRoutes: AreaRoutes<AccountParams> = {
  SignIn: { component: SignInScreen, accountRoutes: ["signedOut"], path: "sign-in" },
  SignUp: { component: SignUpScreen, accountRoutes: ["signedOut"], path: "sign-up" },
  InvitedSignUp: { component: SignUpScreen, accountRoutes: ["signedOut"], path: "join" },
  ResetPassword: {
    component: ResetPasswordScreen,
    accountRoutes: ["signedOut"],
    path: "reset-password",
  },
  ProfileSetup: {
    component: ProfileSetupScreen,
    accountRoutes: ["profileSetup"],
    path: "profile-setup",
  },
  Account: { component: AccountScreen, accountRoutes: ROUTES_WITH_PROFILE, path: "account" },
  DeleteAccount: {
    component: DeleteAccountScreen,
    accountRoutes: ROUTES_WITH_PROFILE,
    path: "account/delete",
  },
};
