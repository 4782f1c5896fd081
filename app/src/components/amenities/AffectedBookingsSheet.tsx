import { useTranslation } from "react-i18next";
import type { PendingChange } from "../../hooks/amenities/useAmenityChange";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { Button } from "../ui/Button";
import { DateBadge } from "../ui/DateBadge";
import { ListGroup, ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { formatBookingParty } from "./bookingFormatters";

interface AffectedBookingsSheetProps {
  change: PendingChange;
  onClose(): void;
}

/** Lists the bookings that `change` would cancel, and applies it once the manager confirms. */
export function AffectedBookingsSheet({ change, onClose }: AffectedBookingsSheetProps) {
  const { t } = useTranslation("amenities");
  const { bookings, totalCount } = change.affected;
  const unlistedCount = totalCount - bookings.length;

  async function applyChange() {
    await change.apply();
    onClose();
  }

  return (
    <Sheet
      title={t("affected.title", { count: totalCount })}
      subtitle={t("affected.subtitle")}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            variant="danger"
            label={t("affected.confirm", { count: totalCount })}
            onPress={applyChange}
          />
          <Button variant="secondary" label={t("affected.back")} onPress={onClose} />
        </>
      }
    >
      <ListGroup>
        {bookings.map((booking) => {
          const startsAt = new Date(booking.startsAt);
          return (
            <ListRow
              key={booking.id}
              leading={<DateBadge instant={startsAt} timeZone={booking.timeZone} tone="warning" />}
              title={formatBookingParty(booking)}
              subtitle={joinDetails(
                formatDayAndTime(startsAt, booking.timeZone),
                booking.residentName === null && t("affected.notNotified"),
              )}
            />
          );
        })}
        {unlistedCount > 0 ? (
          <ListRow title={t("affected.more", { count: unlistedCount })} />
        ) : null}
      </ListGroup>
    </Sheet>
  );
}
