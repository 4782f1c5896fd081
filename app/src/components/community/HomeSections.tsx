import type { Announcement } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { combineResults } from "../../hooks/community/combineResults";
import type { AgendaItem } from "../../hooks/community/useHomeContent";
import type { LiveResult } from "../../hooks/useLiveQuery";
import { UpcomingBookingRow } from "../amenities/UpcomingBookingRow";
import { ListGroup } from "../ui/ListRow";
import { QueryFallback, QueryView } from "../ui/QueryView";
import { SectionHeader } from "../ui/SectionHeader";
import { AnnouncementCard } from "./AnnouncementCard";
import { UpcomingEventRow } from "./UpcomingEventRow";

interface HomeSectionsProps {
  announcements: LiveResult<Announcement[]>;
  agenda: LiveResult<AgendaItem[]>;
}

/** Home's "Announcements" and "Coming up". */
export function HomeSections({ announcements, agenda }: HomeSectionsProps) {
  const { t } = useTranslation(["community", "common"]);
  const navigation = useNavigation();
  if (announcements.status === "error" && agenda.status === "error")
    return <QueryFallback compact query={combineResults([announcements, agenda], [])} />;

  return (
    <>
      <SectionHeader
        title={t("home.announcements")}
        action={{
          label: t("common:seeAll"),
          accessibleName: t("home.allAnnouncements"),
          onPress: () => navigation.navigate("NewsAndEvents", { filter: "announcements" }),
        }}
      />
      <QueryView
        query={announcements}
        skeleton="card"
        compact
        empty={{
          icon: "megaphone-outline",
          title: t("feed.empty.announcements"),
          message: t("feed.memberHint.announcements"),
        }}
      >
        {(items) => items.map((item) => <AnnouncementCard key={item.id} announcement={item} />)}
      </QueryView>

      <SectionHeader
        title={t("home.comingUp")}
        action={{
          label: t("common:seeAll"),
          accessibleName: t("home.allEvents"),
          onPress: () => navigation.navigate("NewsAndEvents", { filter: "events" }),
        }}
      />
      <QueryView
        query={agenda}
        skeleton="row"
        compact
        empty={{
          icon: "calendar-outline",
          title: t("home.nothingPlanned"),
          message: t("home.nothingPlannedHint"),
        }}
      >
        {(items) => (
          <ListGroup>
            {items.map((item) =>
              "amenityId" in item ? (
                <UpcomingBookingRow key={item.id} booking={item} />
              ) : (
                <UpcomingEventRow key={item.id} event={item} />
              ),
            )}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
