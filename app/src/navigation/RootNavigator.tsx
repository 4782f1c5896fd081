import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL } from "expo-linking";
import { useEffect, useMemo, useState, type ComponentType } from "react";
import { NotificationListener } from "../components/notifications/NotificationListener";
import { OverlayHost } from "../components/ui/OverlayHost";
import { useSessionStore } from "../stores/sessionStore";
import { useTheme } from "../theme/useTheme";
import type { AccountRoute } from "./getAccountRoute";
import { ManagerTabs, MemberTabs, ProviderTabs } from "./RoleTabs";
import { ROUTES, TAB_PATHS, type RootParams } from "./routes";

const Stack = createNativeStackNavigator<RootParams>();

const TABS_BY_ACCOUNT_ROUTE: Partial<Record<AccountRoute, ComponentType>> = {
  manager: ManagerTabs,
  member: MemberTabs,
  provider: ProviderTabs,
};

const INITIAL_ROUTE_NAMES: Record<AccountRoute, keyof RootParams> = {
  signedOut: "SignIn",
  profileSetup: "ProfileSetup",
  application: "Application",
  join: "JoinCommunity",
  providerSetup: "ProviderSetup",
  manager: "Tabs",
  member: "Tabs",
  provider: "Tabs",
};

function listRoutes(accountRoute: AccountRoute) {
  return Object.entries(ROUTES).filter(([, route]) => route.accountRoutes.includes(accountRoute));
}

function createLinking(accountRoute: AccountRoute): LinkingOptions<RootParams> {
  const paths = Object.fromEntries(
    listRoutes(accountRoute).map(([name, route]) => [name, route.path]),
  );
  return {
    prefixes: [createURL("/")],
    config: {
      initialRouteName: INITIAL_ROUTE_NAMES[accountRoute],
      screens: TABS_BY_ACCOUNT_ROUTE[accountRoute]
        ? { ...paths, Tabs: { screens: TAB_PATHS } }
        : paths,
    },
  };
}

/** Returns the state to start in, or undefined to open the launch link. That link waits for sign-in and opens once. */
function useInitialState(accountRoute: AccountRoute) {
  const [wasLaunchLinkUsed] = useState(() => useSessionStore.getState().isLaunchLinkUsed);
  useEffect(() => {
    if (accountRoute !== "signedOut" && accountRoute !== "profileSetup")
      useSessionStore.setState({ isLaunchLinkUsed: true });
  }, [accountRoute]);
  return wasLaunchLinkUsed ? { routes: [{ name: INITIAL_ROUTE_NAMES[accountRoute] }] } : undefined;
}

/** The navigator for one account state. Give it a new `key` when that state changes. */
export function RootNavigator({ accountRoute }: { accountRoute: AccountRoute }) {
  const { colors, scheme } = useTheme();
  const linking = useMemo(() => createLinking(accountRoute), [accountRoute]);
  const initialState = useInitialState(accountRoute);
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const Tabs = TABS_BY_ACCOUNT_ROUTE[accountRoute];

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <OverlayHost banner={Tabs ? <NotificationListener /> : null}>
        <Stack.Navigator
          initialRouteName={INITIAL_ROUTE_NAMES[accountRoute]}
          screenOptions={{ headerShown: false }}
        >
          {Tabs ? <Stack.Screen name="Tabs" component={Tabs} /> : null}
          {listRoutes(accountRoute).map(([name, route]) => (
            <Stack.Screen key={name} name={name as keyof RootParams} component={route.component} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
