import type { AreaRoutes } from "../../navigation/types";
import { ApplicationScreen } from "./ApplicationScreen";
import { InvitesScreen } from "./InvitesScreen";
import { JoinCommunityScreen } from "./JoinCommunityScreen";
import { MyHomeScreen } from "./MyHomeScreen";
import { OrganizationSettingsScreen } from "./OrganizationSettingsScreen";
import { PeopleScreen } from "./PeopleScreen";
import { PropertiesScreen } from "./PropertiesScreen";
import { PropertyDetailScreen } from "./PropertyDetailScreen";
import { PropertyEditorScreen } from "./PropertyEditorScreen";
import { SwitchOrganizationScreen } from "./SwitchOrganizationScreen";

export type OrganizationParams = {
  Application: undefined;
  JoinCommunity: { code?: string } | undefined;
  People: { propertyId?: string } | undefined;
  Invites: { propertyId?: string } | undefined;
  Properties: undefined;
  PropertyDetail: { propertyId: string };
  /** Without `propertyId` it adds a property. */
  PropertyEditor: { propertyId?: string } | undefined;
  MyHome: undefined;
  OrganizationSettings: undefined;
  SwitchOrganization: undefined;
};

const NON_PROVIDER_ROUTES = ["application", "join", "manager", "member"] as const;

export const organizationRoutes: AreaRoutes<OrganizationParams> = {
  Application: {
    component: ApplicationScreen,
    accountRoutes: NON_PROVIDER_ROUTES,
    path: "application",
  },
  JoinCommunity: {
    component: JoinCommunityScreen,
    accountRoutes: NON_PROVIDER_ROUTES,
    path: "join",
  },
  People: { component: PeopleScreen, accountRoutes: ["manager"], path: "people" },
  Invites: { component: InvitesScreen, accountRoutes: ["manager"], path: "invites" },
  Properties: { component: PropertiesScreen, accountRoutes: ["manager"], path: "properties" },
  PropertyDetail: {
    component: PropertyDetailScreen,
    accountRoutes: ["manager"],
    path: "properties/:propertyId",
  },
  PropertyEditor: {
    component: PropertyEditorScreen,
    accountRoutes: ["manager"],
    path: "property-editor",
  },
  MyHome: { component: MyHomeScreen, accountRoutes: ["manager"], path: "my-home" },
  OrganizationSettings: {
    component: OrganizationSettingsScreen,
    accountRoutes: ["manager"],
    path: "organization-settings",
  },
  SwitchOrganization: {
    component: SwitchOrganizationScreen,
    accountRoutes: ["manager"],
    path: "switch-organization",
  },
};
