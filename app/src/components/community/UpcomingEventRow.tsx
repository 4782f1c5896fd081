import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useOwnRsvp } from "../../hooks/community/useOwnRsvp";
import { formatDayAndTime, formatInstant, joinDetails } from "../../i18n/formatters";
import { Chip, type ChipProps } from "../ui/Chip";
import { DateBadge } from "../ui/DateBadge";
import { ListRow } from "../ui/ListRow";

/** A `ListGroup` row for Home, with the user's own answer. */
export const UpcomingEventRow = memo(function UpcomingEventRow({
  event,
}: {
  event: CommunityEvent;
}) {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const ownAnswer = useOwnRsvp(event.id);
  const { title, place, startsAt, timeZone, cancelledAt } = event;

  function getStatus(): ChipProps | undefined {
    if (cancelledAt) return { label: t("event.canceled"), tone: "danger" };
    if (ownAnswer === undefined) return undefined;
    if (ownAnswer === null) return { label: t("rsvp.prompt"), tone: "info" };
    return {
      label: t(`rsvp.answers.${ownAnswer}`),
      tone: ownAnswer === "yes" ? "primary" : "neutral",
    };
  }
  const status = getStatus();
  const start = `${formatInstant(startsAt, "weekday", timeZone)} ${formatInstant(startsAt, "time", timeZone)}`;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(start, place)}
      accessibleName={joinDetails(
        title,
        formatDayAndTime(startsAt, timeZone),
        place,
        status?.label,
      )}
      leading={
        <DateBadge
          instant={startsAt}
          timeZone={timeZone}
          tone={cancelledAt ? "neutral" : "primary"}
        />
      }
      trailing={status ? <Chip {...status} /> : null}
      hideChevron
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id })}
    />
  );
});
