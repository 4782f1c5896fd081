import type { Booking } from "@commonkeep/domain/amenities/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatInstant, formatTimeRange } from "../../i18n/formatters";
import { Chip } from "../ui/Chip";
import { DateBadge } from "../ui/DateBadge";
import { ListRow } from "../ui/ListRow";
import { formatDayAndTimeRange } from "./bookingFormatters";

/** A `ListGroup` row that opens My bookings. */
export const UpcomingBookingRow = memo(function UpcomingBookingRow({
  booking,
}: {
  booking: Booking;
}) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const { amenityName, startsAt, timeZone } = booking;
  return (
    <ListRow
      title={amenityName}
      subtitle={`${formatInstant(startsAt, "weekday", timeZone)} ${formatTimeRange(booking, timeZone)}`}
      accessibleName={`${amenityName}, ${formatDayAndTimeRange(booking, timeZone)}`}
      leading={<DateBadge instant={startsAt} timeZone={timeZone} />}
      trailing={<Chip label={t("status.booked")} tone="primary" />}
      hideChevron
      onPress={() => navigation.navigate("MyBookings")}
    />
  );
});
