import type { Booking } from "@commonkeep/domain/amenities/documents";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { formatTimeRange } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { Chip } from "../ui/Chip";
import { Column, Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { formatBookingParty, formatCancellation } from "./bookingFormatters";

interface ScheduleRowProps {
  booking: Booking;
  now: Date;
  onCancel(booking: Booking): void;
}

/** One booking of the manager's day schedule. */
export const ScheduleRow = memo(function ScheduleRow({ booking, now, onCancel }: ScheduleRowProps) {
  const { t } = useTranslation(["amenities", "common"]);
  const isTextLarge = useIsTextLarge();
  const Container = isTextLarge ? Column : Row;
  const { cancellation } = booking;
  const time = formatTimeRange(booking, booking.timeZone);
  const party = formatBookingParty(booking);
  const isActive = !cancellation && booking.endsAt > now;
  const hasStarted = booking.startsAt <= now;
  const note = cancellation
    ? formatCancellation(cancellation)
    : booking.createdById !== booking.userId && t("schedule.bookedByOffice");

  return (
    <Container align={isTextLarge ? "flex-start" : "center"} style={styles.row}>
      <Column gap="none" fill={!isTextLarge}>
        <Text
          variant="bodyStrong"
          color={isActive ? "text" : "textSecondary"}
          style={cancellation && styles.cancelled}
        >
          {time}
        </Text>
        <Text color={isActive ? "text" : "textSecondary"}>{party}</Text>
        {note ? (
          <Text variant="detail" color="textSecondary">
            {note}
          </Text>
        ) : null}
      </Column>
      {cancellation ? <Chip label={t("status.canceled")} /> : null}
      {isActive && hasStarted ? <Chip label={t("status.inProgress")} tone="primary" /> : null}
      {isActive && !hasStarted ? (
        <SubmitButton
          compact
          variant="secondary"
          label={t("common:cancel")}
          accessibleName={t("cancel.accessibleName", { name: party, time })}
          onPress={() => onCancel(booking)}
        />
      ) : null}
    </Container>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  cancelled: { textDecorationLine: "line-through" },
});
