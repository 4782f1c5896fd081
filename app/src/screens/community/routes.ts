import type { AreaRoutes } from "../../navigation/types";
import { AnnouncementDetailScreen } from "./AnnouncementDetailScreen";
import { EventDetailScreen } from "./EventDetailScreen";

export type CommunityParams = {
  AnnouncementDetail: { announcementId: string };
  EventDetail: { eventId: string };
};

export const communityRoutes: AreaRoutes<CommunityParams> = {
  AnnouncementDetail: {
    component: AnnouncementDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "announcements/:announcementId",
  },
  EventDetail: {
    component: EventDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "events/:eventId",
  },
};
