import type { Booking } from "@commonkeep/domain/amenities/documents";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { formatDayAndTime } from "../../i18n/formatters";
import { showToast } from "../../stores/overlayStore";
import { ReasonSheet } from "../ui/ReasonSheet";
import { formatBookingParty } from "./bookingFormatters";

/** Asks a manager for the reason of a cancellation. */
export function CancelBookingSheet({ booking, onClose }: { booking: Booking; onClose(): void }) {
  const { t } = useTranslation("amenities");
  const cancelBooking = useOperation("cancelBooking");

  async function submitCancellation(reason: string) {
    await cancelBooking({ bookingId: booking.id, reason });
    showToast(t("cancel.toast"));
  }

  return (
    <ReasonSheet
      title={t("cancel.title")}
      subtitle={t(booking.userId ? "cancel.managerSubtitle" : "cancel.unitSubtitle", {
        party: formatBookingParty(booking),
        time: formatDayAndTime(booking.startsAt, booking.timeZone),
      })}
      confirmLabel={t("cancel.action")}
      suggestions={[t("cancel.suggestions.asked"), t("cancel.suggestions.maintenance")]}
      onSubmit={submitCancellation}
      onClose={onClose}
    />
  );
}
