import type { AreaRoutes } from "../../navigation/types";
import { ApplicationScreen } from "./ApplicationScreen";
import { JoinCommunityScreen } from "./JoinCommunityScreen";
import { PeopleScreen } from "./PeopleScreen";

export type OrganizationParams = {
  Application: undefined;
  JoinCommunity: { code?: string } | undefined;
  People: undefined;
};

export const organizationRoutes: AreaRoutes<OrganizationParams> = {
  Application: {
    component: ApplicationScreen,
    accountRoutes: ["application"],
    path: "application",
  },
  JoinCommunity: {
    component: JoinCommunityScreen,
    accountRoutes: ["join", "manager", "member"],
    path: "join",
  },
  People: { component: PeopleScreen, accountRoutes: ["manager"], path: "people" },
};
