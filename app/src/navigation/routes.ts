import type { NavigatorScreenParams } from "@react-navigation/native";
import { accountRoutes, type AccountParams } from "../screens/accounts/routes";
import { amenityRoutes, type AmenityParams } from "../screens/amenities/routes";
import { communityRoutes, type CommunityParams } from "../screens/community/routes";
import { dispatchRoutes, type DispatchParams } from "../screens/dispatch/routes";
import { inspectionRoutes, type InspectionParams } from "../screens/inspections/routes";
import { invoiceRoutes, type InvoiceParams } from "../screens/invoices/routes";
import { jobRoutes, type JobParams } from "../screens/jobs/routes";
import { messageRoutes, type MessageParams } from "../screens/messages/routes";
import { notificationRoutes, type NotificationParams } from "../screens/notifications/routes";
import { organizationRoutes, type OrganizationParams } from "../screens/organizations/routes";
import { providerRoutes, type ProviderParams } from "../screens/providers/routes";
import { requestRoutes, type RequestParams } from "../screens/requests/routes";

export type MoreParams = { MoreMenu: undefined; Inspections: undefined };

export type TabParams = {
  Home: undefined;
  Requests: undefined;
  Book: undefined;
  Messages: undefined;
  Community: undefined;
  Amenities: undefined;
  Offers: undefined;
  Jobs: undefined;
  Invoices: undefined;
  More: NavigatorScreenParams<MoreParams> | undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AmenityParams &
  CommunityParams &
  DispatchParams &
  InspectionParams &
  InvoiceParams &
  JobParams &
  MessageParams &
  NotificationParams &
  OrganizationParams &
  ProviderParams &
  RequestParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends RootParams {}
  }
}

export const ROUTES = {
  ...accountRoutes,
  ...amenityRoutes,
  ...communityRoutes,
  ...dispatchRoutes,
  ...inspectionRoutes,
  ...invoiceRoutes,
  ...jobRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...organizationRoutes,
  ...providerRoutes,
  ...requestRoutes,
};

export const TAB_PATHS = {
  Home: "home",
  Requests: "requests",
  Book: "book",
  Messages: "messages",
  Community: "community",
  Amenities: "amenities",
  Offers: "offers",
  Jobs: "jobs",
  Invoices: "invoices",
  More: { initialRouteName: "MoreMenu", screens: { MoreMenu: "more", Inspections: "inspections" } },
} as const;
