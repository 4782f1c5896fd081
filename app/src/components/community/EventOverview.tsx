import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { useServices } from "../../services/useServices";
import { showErrorToast } from "../../stores/overlayStore";
import { Card } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { LinkedText } from "../ui/LinkedText";
import { ListGroup, ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { formatScheduleLines } from "./eventFormatters";
import { formatTimeZoneHint } from "./formatTimeZoneHint";
import { PlanChangeNotice } from "./PlanChangeNotice";

function HeroDetail({ icon, text, isOpen }: { icon: IconName; text: string; isOpen: boolean }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color={isOpen ? "onBrandSurfaceSecondary" : "textSecondary"} />
      <Text color={isOpen ? "onBrandSurface" : "text"} fill>
        {text}
      </Text>
    </Row>
  );
}

interface EventOverviewProps {
  event: CommunityEvent;
  /** False once the event has ended or was cancelled. */
  isOpen: boolean;
}

export function EventOverview({ event, isOpen }: EventOverviewProps) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const { calendar } = useServices();
  const { isManager } = useCommunity();
  const { title, place, description, startsAt, endsAt, timeZone, yesCount, noCount } = event;
  const [firstLine, secondLine] = formatScheduleLines(event, timeZone);
  const timeZoneHint = formatTimeZoneHint(timeZone);

  function addToCalendar() {
    calendar
      .openEventEditor({ title, location: place, notes: description, startsAt, endsAt, timeZone })
      .catch(showErrorToast);
  }

  return (
    <>
      {event.cancelledAt ? (
        <Notice
          tone="danger"
          icon="close-circle"
          title={t("event.canceledTitle")}
          message={event.cancelReason ?? undefined}
        />
      ) : null}
      {!isOpen && !event.cancelledAt ? <Notice tone="neutral" title={t("event.ended")} /> : null}
      <Card variant={isOpen ? "brand" : "surface"}>
        <Text role="heading" variant="title" color={isOpen ? "onBrandSurface" : "text"}>
          {title}
        </Text>
        <Column gap="sm">
          <HeroDetail icon="calendar-outline" text={firstLine} isOpen={isOpen} />
          <HeroDetail icon="time-outline" text={secondLine} isOpen={isOpen} />
          <HeroDetail icon="location-outline" text={place} isOpen={isOpen} />
        </Column>
        {timeZoneHint ? (
          <Text variant="detail" color={isOpen ? "onBrandSurfaceSecondary" : "textSecondary"}>
            {timeZoneHint}
          </Text>
        ) : null}
      </Card>
      <PlanChangeNotice event={event} />
      {description ? (
        <Card gap="xs">
          <Text role="heading" variant="subheading">
            {t("event.about")}
          </Text>
          <LinkedText selectable text={description} />
        </Card>
      ) : null}
      <ListGroup>
        <ListRow
          icon="people"
          tone="primary"
          title={t(isOpen ? "event.guests" : "event.pastGuests")}
          subtitle={joinDetails(
            t("event.going", { count: yesCount }),
            t("event.notGoing", { count: noCount }),
          )}
          onPress={
            isManager ? () => navigation.navigate("EventGuests", { eventId: event.id }) : undefined
          }
        />
        {isOpen ? (
          <ListRow
            icon="calendar"
            tone="info"
            title={t("event.addToCalendar")}
            onPress={addToCalendar}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
