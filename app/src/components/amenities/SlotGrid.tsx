import type { SlotAvailability } from "@commonkeep/domain/amenities/availability";
import type { ZonedAmenity } from "@commonkeep/domain/amenities/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { formatInstant } from "../../i18n/formatters";
import { radius, sizes, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** More past slots than this are collapsed, so that the free ones stay in view. */
const MAX_SHOWN_PAST_COUNT = 3;

interface SlotGridProps {
  amenity: ZonedAmenity;
  slots: readonly SlotAvailability[];
  /** Disables the free slots. */
  isAtLimit: boolean;
  /** Called for a slot that is free or yours. */
  onSelect(slot: SlotAvailability): void;
}

function SlotButton({
  amenity,
  slot,
  isAtLimit,
  onSelect,
}: Omit<SlotGridProps, "slots"> & { slot: SlotAvailability }) {
  const { t } = useTranslation("amenities");
  const styles = useStyles();
  const { status, remainingCount } = slot;
  const time = formatInstant(slot.startsAt, "time", amenity.timeZone);
  const isFree = status === "free";
  const hasRemainingCount = isFree && amenity.capacity > 1;
  const statusText = hasRemainingCount
    ? t("slots.remaining", { count: remainingCount })
    : t(`slots.${status}`);
  const isYours = status === "yours";
  const isBookable = isFree && !isAtLimit;
  const statusColor = isYours ? "primary" : "textSecondary";

  return (
    <Touchable
      label={`${time}, ${statusText}`}
      disabled={!isBookable && !isYours}
      onPress={() => onSelect(slot)}
      style={[styles.slot, isBookable && styles.bookable, isYours && styles.yours]}
    >
      <Text variant="bodyStrong" color={isBookable ? "text" : statusColor} align="center">
        {time}
      </Text>
      {isFree && !hasRemainingCount ? null : (
        <Text variant="caption" color={statusColor}>
          {statusText}
        </Text>
      )}
    </Touchable>
  );
}

export function SlotGrid({ slots, ...buttonProps }: SlotGridProps) {
  const { t } = useTranslation("amenities");
  const styles = useStyles();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const cellWidth = useIsTextLarge() ? "50%" : "33.33%";
  const currentSlots = slots.filter(({ status }) => status !== "past");
  const pastCount = slots.length - currentSlots.length;
  const isPastCollapsed = pastCount > MAX_SHOWN_PAST_COUNT && !isPastExpanded;

  return (
    <View>
      {isPastCollapsed ? (
        <Button
          variant="link"
          label={t("slots.showPast", { count: pastCount })}
          onPress={() => setIsPastExpanded(true)}
        />
      ) : null}
      <View style={styles.grid}>
        {(isPastCollapsed ? currentSlots : slots).map((slot) => (
          <View key={slot.startsAt.getTime()} style={[styles.cell, { width: cellWidth }]}>
            <SlotButton slot={slot} {...buttonProps} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  slot: {
    flexGrow: 1,
    minHeight: sizes.field,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.tile + 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
  },
  bookable: { borderStyle: "solid", backgroundColor: colors.surface },
  yours: { borderStyle: "solid", borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
