import type { Closure, ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOperation } from "../../hooks/useOperation";
import { joinDetails } from "../../i18n/formatters";
import { showDialog, showToast } from "../../stores/overlayStore";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { AmenityThumbnail } from "./AmenityCover";
import { formatClosurePeriod, formatOpeningHours, formatSlotLength } from "./bookingFormatters";
import { ClosureNotice } from "./ClosureNotice";

function ReopenButton({ amenity, closure }: { amenity: ZonedAmenity; closure: Closure }) {
  const { t } = useTranslation("amenities");
  const reopenAmenity = useOperation("reopenAmenity");
  const period = formatClosurePeriod(closure, amenity.timeZone);

  async function confirmReopening() {
    const isConfirmed = await showDialog({
      title: t("schedule.reopenTitle"),
      message: t("schedule.reopenMessage", { period }),
      icon: "lock-open",
      confirmLabel: t("schedule.reopen"),
    });
    if (!isConfirmed) return;
    await reopenAmenity({ amenityId: amenity.id, closureId: closure.id });
    showToast(t("schedule.reopenedToast"));
  }

  return (
    <Row style={styles.reopen}>
      <SubmitButton
        variant="link"
        label={t("schedule.reopen")}
        accessibleName={t("schedule.reopenLabel", { period })}
        onPress={confirmReopening}
      />
    </Row>
  );
}

/** The rules of an amenity and its closures that have not ended, for a manager. */
export function AmenitySummary({ amenity, now }: { amenity: ZonedAmenity; now: Date }) {
  const { t } = useTranslation("amenities");
  const rules = [
    joinDetails(
      t("schedule.slotLength", { length: formatSlotLength(amenity.slotMinutes) }),
      t("schedule.capacity", { count: amenity.capacity }),
    ),
    t("schedule.unitLimit", { count: amenity.maxActiveBookingsPerUnit }),
    t("schedule.advanceDays", { count: amenity.advanceDays }),
  ];
  return (
    <>
      <Card>
        <Row>
          <AmenityThumbnail cover={amenity} style={styles.cover} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{formatOpeningHours(amenity)}</Text>
            {rules.map((rule) => (
              <Text key={rule} variant="detail" color="textSecondary">
                {rule}
              </Text>
            ))}
          </Column>
        </Row>
      </Card>
      {amenity.isArchived ? (
        <Notice
          tone="neutral"
          icon="archive"
          title={t("schedule.archivedTitle")}
          message={t("schedule.archivedMessage")}
        />
      ) : null}
      {amenity.closures
        .filter(({ endsAt }) => endsAt > now)
        .map((closure) => (
          <ClosureNotice key={closure.id} closure={closure} timeZone={amenity.timeZone}>
            <ReopenButton amenity={amenity} closure={closure} />
          </ClosureNotice>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: 80 },
  // The link's touch target is taller than its text.
  reopen: { marginVertical: -11 },
});
