import type { Booking } from "@commonkeep/domain/amenities/documents";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOperation } from "../../hooks/useOperation";
import { formatDayAndTime } from "../../i18n/formatters";
import { showDialog, showToast } from "../../stores/overlayStore";
import { spacing } from "../../theme/scales";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { DateBadge } from "../ui/DateBadge";
import { Column, Divider, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { formatDayAndTimeRange } from "./bookingFormatters";

interface OwnBookingCardProps {
  booking: Booking;
  now: Date;
  onShowRules(amenityId: string): void;
}

function CancelButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation("amenities");
  const cancelBooking = useOperation("cancelBooking");
  const details = {
    name: booking.amenityName,
    time: formatDayAndTime(booking.startsAt, booking.timeZone),
  };

  async function confirmCancellation() {
    const isConfirmed = await showDialog({
      title: t("cancel.title"),
      message: t("cancel.message", details),
      icon: "calendar-clear",
      tone: "danger",
      confirmLabel: t("cancel.action"),
      cancelLabel: t("cancel.keep"),
    });
    if (!isConfirmed) return;
    await cancelBooking({ bookingId: booking.id });
    showToast(t("cancel.toast"));
  }

  return (
    <SubmitButton
      variant="dangerLink"
      label={t("cancel.action")}
      accessibleName={t("cancel.accessibleName", details)}
      onPress={confirmCancellation}
    />
  );
}

export const OwnBookingCard = memo(function OwnBookingCard({
  booking,
  now,
  onShowRules,
}: OwnBookingCardProps) {
  const { t } = useTranslation("amenities");
  const { amenityName, startsAt, timeZone, cancellation } = booking;
  const isActive = !cancellation && booking.endsAt > now;
  const hasStarted = startsAt <= now;

  return (
    <Card>
      <Row>
        <DateBadge instant={startsAt} timeZone={timeZone} tone={isActive ? "primary" : "neutral"} />
        <Column gap="none" fill>
          <Row gap="xs" wrap justify="space-between">
            <Text variant="subheading" style={styles.name}>
              {amenityName}
            </Text>
            {cancellation ? <Chip label={t("status.canceled")} /> : null}
            {isActive ? (
              <Chip tone="primary" label={t(hasStarted ? "status.inProgress" : "status.booked")} />
            ) : null}
          </Row>
          <Text variant="detail" color="textSecondary">
            {formatDayAndTimeRange(booking, timeZone)}
          </Text>
        </Column>
      </Row>
      {cancellation && cancellation.cause !== "resident" ? (
        <Notice
          tone="warning"
          title={t(`cancel.causes.${cancellation.cause}`)}
          message={cancellation.reason ?? undefined}
        />
      ) : null}
      {isActive ? (
        <>
          <Divider />
          <Row wrap justify="space-between" style={styles.actions}>
            <Button
              variant="link"
              label={t("houseRules")}
              accessibleName={t("mine.showRules", { name: amenityName })}
              onPress={() => onShowRules(booking.amenityId)}
            />
            {hasStarted ? null : <CancelButton booking={booking} />}
          </Row>
        </>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  actions: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
