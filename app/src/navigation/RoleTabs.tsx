import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useOpenOfferCount } from "../hooks/dispatch/useOpenOfferCount";
import { useUnreadMessageCount } from "../hooks/messages/useUnreadMessageCount";
import { AmenitiesScreen } from "../screens/amenities/AmenitiesScreen";
import { BookScreen } from "../screens/amenities/BookScreen";
import { CommunityScreen } from "../screens/community/CommunityScreen";
import { HomeScreen } from "../screens/community/HomeScreen";
import { OffersScreen } from "../screens/dispatch/OffersScreen";
import { InspectionsScreen } from "../screens/inspections/InspectionsScreen";
import { InvoicesScreen } from "../screens/invoices/InvoicesScreen";
import { JobsScreen } from "../screens/jobs/JobsScreen";
import { MessagesScreen } from "../screens/messages/MessagesScreen";
import { MoreScreen } from "../screens/organizations/MoreScreen";
import { ManagerRequestsScreen } from "../screens/requests/ManagerRequestsScreen";
import { MemberRequestsScreen } from "../screens/requests/MemberRequestsScreen";
import type { MoreParams, TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<MoreParams>();

const navigatorProps = {
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
};

/** A stack inside the More tab, so that the tab bar stays visible on Inspections. */
function MoreStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MoreMenu" component={MoreScreen} />
      <Stack.Screen name="Inspections" component={InspectionsScreen} />
    </Stack.Navigator>
  );
}

export function ManagerTabs() {
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Requests" component={ManagerRequestsScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Amenities" component={AmenitiesScreen} />
      <Tab.Screen name="More" component={MoreStack} />
    </Tab.Navigator>
  );
}

export function MemberTabs() {
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Requests" component={MemberRequestsScreen} />
      <Tab.Screen name="Book" component={BookScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadCount }}
      />
    </Tab.Navigator>
  );
}

export function ProviderTabs() {
  const unreadCount = useUnreadMessageCount();
  const offerCount = useOpenOfferCount();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Offers" component={OffersScreen} options={{ tabBarBadge: offerCount }} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Invoices" component={InvoicesScreen} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{ tabBarBadge: unreadCount }}
      />
    </Tab.Navigator>
  );
}
