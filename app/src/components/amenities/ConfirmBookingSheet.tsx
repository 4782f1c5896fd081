import type { Interval, ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getErrorReason } from "../../api/errors";
import { useOperation } from "../../hooks/useOperation";
import { formatDateAndTime, formatDay, formatTimeRange } from "../../i18n/formatters";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { showDialog, showToast } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { AmenityThumbnail } from "./AmenityCover";

/** Whom a manager books for: a member, or a unit without one. */
export interface Beneficiary {
  memberId?: string;
  unit?: string;
  description: string;
}

interface ConfirmBookingSheetProps {
  amenity: ZonedAmenity;
  slot: Interval;
  beneficiary?: Beneficiary;
  onBooked(): void;
  onClose(): void;
}

export function ConfirmBookingSheet({
  amenity,
  slot,
  beneficiary,
  onBooked,
  onClose,
}: ConfirmBookingSheetProps) {
  const { t } = useTranslation(["amenities", "common"]);
  const createBooking = useOperation("createBooking");
  const isOffline = useIsOffline();
  // One id per sheet, so that a retry after a lost response cannot book twice.
  const [bookingId] = useState(randomUUID);
  const { timeZone, houseRules } = amenity;
  const time = formatDateAndTime(slot.startsAt, timeZone);

  async function bookSlot() {
    try {
      await createBooking({
        bookingId,
        amenityId: amenity.id,
        startsAt: slot.startsAt.toISOString(),
        memberId: beneficiary?.memberId,
        unit: beneficiary?.unit,
      });
    } catch (error) {
      if (getErrorReason(error) !== "slot_unavailable") throw error;
      onClose();
      void showDialog({
        title: getErrorMessage(error),
        message: t("confirm.takenMessage"),
        icon: "time",
        tone: "warning",
        confirmLabel: t("confirm.takenAction"),
        cancelLabel: null,
      });
      return;
    }
    onClose();
    showToast(t("book.bookedToast", { time }));
    onBooked();
  }

  return (
    <Sheet
      title={t("confirm.title")}
      subtitle={beneficiary?.description}
      onClose={onClose}
      footer={
        <>
          <SubmitButton label={t("confirm.action", { time })} onPress={bookSlot} />
          <Text variant="detail" color="textSecondary" align="center">
            {t(isOffline ? "common:offline.actionHint" : "confirm.cancelPolicy")}
          </Text>
        </>
      }
    >
      <Row>
        <AmenityThumbnail cover={amenity} style={styles.cover} />
        <Column gap="none" fill>
          <Text variant="subheading">{amenity.name}</Text>
          <Text color="textSecondary">{formatDay(slot.startsAt, timeZone)}</Text>
          <Text color="textSecondary">{formatTimeRange(slot, timeZone)}</Text>
        </Column>
      </Row>
      {houseRules ? (
        <Notice tone="neutral" icon="reader-outline" title={t("houseRules")} message={houseRules} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ cover: { width: 96 } });
