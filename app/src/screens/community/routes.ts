import type { FeedFilter } from "../../components/community/CommunityFeed";
import type { AreaRoutes } from "../../navigation/types";
import { AnnouncementDetailScreen } from "./AnnouncementDetailScreen";
import { AnnouncementEditorScreen } from "./AnnouncementEditorScreen";
import { EventDetailScreen } from "./EventDetailScreen";
import { EventEditorScreen } from "./EventEditorScreen";
import { EventGuestsScreen } from "./EventGuestsScreen";
import { NewsAndEventsScreen } from "./NewsAndEventsScreen";

export type CommunityParams = {
  NewsAndEvents: { filter?: FeedFilter } | undefined;
  AnnouncementDetail: { announcementId: string };
  AnnouncementEditor: { announcementId?: string } | undefined;
  EventDetail: { eventId: string };
  EventEditor: { eventId?: string } | undefined;
  EventGuests: { eventId: string };
};

export const communityRoutes: AreaRoutes<CommunityParams> = {
  NewsAndEvents: { component: NewsAndEventsScreen, accountRoutes: ["member"], path: "news" },
  AnnouncementDetail: {
    component: AnnouncementDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "announcements/:announcementId",
  },
  AnnouncementEditor: {
    component: AnnouncementEditorScreen,
    accountRoutes: ["manager"],
    path: "announcement-editor",
  },
  EventDetail: {
    component: EventDetailScreen,
    accountRoutes: ["manager", "member"],
    path: "events/:eventId",
  },
  EventEditor: { component: EventEditorScreen, accountRoutes: ["manager"], path: "event-editor" },
  EventGuests: {
    component: EventGuestsScreen,
    accountRoutes: ["manager"],
    path: "events/:eventId/guests",
  },
};
