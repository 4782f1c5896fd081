import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useOwnRsvp } from "../../hooks/community/useOwnRsvp";
import { joinDetails } from "../../i18n/formatters";
import { PressableCard } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { DateBadge } from "../ui/DateBadge";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { formatDateAndHours, formatWeekdayAndHours } from "./eventFormatters";
import { PlanChangeNotice } from "./PlanChangeNotice";
import { RsvpCounts } from "./RsvpCounts";

export const EventCard = memo(function EventCard({ event }: { event: CommunityEvent }) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const ownAnswer = useOwnRsvp(event.id);
  const { title, place, timeZone, cancelledAt } = event;
  const isActive = !cancelledAt && event.endsAt > new Date();

  return (
    <PressableCard
      label={joinDetails(
        title,
        formatDateAndHours(event, timeZone),
        place,
        cancelledAt ? t("event.canceled") : t("event.going", { count: event.yesCount }),
      )}
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
    >
      <Row>
        <DateBadge
          instant={event.startsAt}
          timeZone={timeZone}
          tone={isActive ? "primary" : "neutral"}
        />
        <Column gap="none" fill>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatWeekdayAndHours(event, timeZone)}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {place}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <PlanChangeNotice event={event} showsHistoryHint />
      <Row gap="sm" wrap>
        {cancelledAt ? (
          <Chip label={t("event.canceled")} tone="danger" icon="close-circle" />
        ) : (
          <RsvpCounts event={event} />
        )}
        {isActive && ownAnswer ? <Chip label={t(`rsvp.own.${ownAnswer}`)} tone="info" /> : null}
      </Row>
    </PressableCard>
  );
});
