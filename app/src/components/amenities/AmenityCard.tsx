import { listSlotAvailability } from "@commonkeep/domain/amenities/availability";
import type { Amenity, DailyOccupancy, ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { listOccupiedIntervals } from "@commonkeep/domain/amenities/occupancy";
import { getLocalDate } from "@commonkeep/domain/common/time";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { selectOccupancy } from "../../api/amenities";
import { useLocatedAmenity } from "../../hooks/amenities/useLocatedAmenity";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { formatInstant, joinDetails } from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";
import { useIsOffline } from "../../stores/sessionStore";
import { PressableCard } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { AmenityThumbnail } from "./AmenityCover";
import { formatOpeningHours } from "./bookingFormatters";
import { OccupancyBar } from "./OccupancyBar";

function summarizeToday(amenity: ZonedAmenity, occupancy: DailyOccupancy | undefined, now: Date) {
  const intervals = listOccupiedIntervals(occupancy);
  const count = intervals.reduce((total, { bookingCount }) => total + bookingCount, 0);
  const nextStart = intervals.find(({ endsAt }) => endsAt > now)?.startsAt;
  const date = getLocalDate(now, amenity.timeZone);
  return {
    slots: listSlotAvailability(amenity, { date, occupancy, now }),
    countText: i18n.t("amenities:list.bookingCount", { count }),
    nextText:
      nextStart &&
      (nextStart <= now
        ? i18n.t("amenities:list.inUse")
        : i18n.t("amenities:list.next", {
            time: formatInstant(nextStart, "time", amenity.timeZone),
          })),
  };
}

/** Has the height of the summary that it stands in for. */
function TodayPlaceholder({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation(["amenities", "common"]);
  const isWaiting = !useIsOffline() && isLoading;
  return (
    <Column gap="sm" aria-label={isWaiting ? t("common:states.loading") : undefined}>
      <Text variant="detail" color="textSecondary">
        {t(isWaiting ? "list.todayLoading" : "list.todayUnavailable")}
      </Text>
      <ProgressBar fraction={0} />
    </Column>
  );
}

/** An amenity in the manager's list, with today's bookings. It opens the schedule. */
export const AmenityCard = memo(function AmenityCard({
  amenity,
  now,
}: {
  amenity: Amenity;
  now: Date;
}) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const { id: amenityId, name, isArchived } = amenity;
  const locatedAmenity = useLocatedAmenity(amenity);
  const located = locatedAmenity.data;
  const occupancy = useLiveDocument(
    located && !isArchived ? selectOccupancy(amenityId, getLocalDate(now, located.timeZone)) : null,
  );
  const today =
    located && !isArchived && occupancy.status === "ready"
      ? summarizeToday(located, occupancy.data, now)
      : null;
  const isClosed = amenity.closures.some(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
  const statusText = isArchived ? t("status.archived") : isClosed && t("list.closedNow");

  return (
    <PressableCard
      label={joinDetails(name, located?.propertyName, statusText, today?.countText)}
      onPress={() => navigation.navigate("AmenitySchedule", { amenityId })}
    >
      <Row>
        <AmenityThumbnail cover={amenity} style={[styles.cover, isArchived && styles.archived]} />
        <Column gap="none" fill align="flex-start">
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.line}>
            {located?.propertyName}
          </Text>
          {statusText ? (
            <Chip label={statusText} tone={isArchived ? "neutral" : "warning"} />
          ) : (
            <Text variant="detail" color="textSecondary">
              {formatOpeningHours(amenity)}
            </Text>
          )}
        </Column>
      </Row>
      {today ? (
        <Column gap="sm">
          <Row gap="xs" wrap justify="space-between">
            <Text variant="label">{today.countText}</Text>
            <Text variant="caption" color="textSecondary">
              {today.nextText}
            </Text>
          </Row>
          <OccupancyBar slots={today.slots} capacity={amenity.capacity} />
        </Column>
      ) : null}
      {today || isArchived ? null : (
        <TodayPlaceholder
          isLoading={locatedAmenity.status === "loading" || occupancy.status === "loading"}
        />
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  cover: { width: 92 },
  archived: { opacity: 0.5 },
  line: { alignSelf: "stretch" },
});
