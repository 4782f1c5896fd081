import type { SlotAvailability } from "@commonkeep/domain/amenities/availability";
import { View } from "react-native";
import { radius } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";

/** Above this many segments, the gaps would take more of the bar than the segments. */
const MAX_SPACED_SLOT_COUNT = 32;
const MIN_BOOKED_OPACITY = 0.3;

interface OccupancyBarProps {
  slots: readonly SlotAvailability[];
  capacity: number;
}

/** One segment per slot, darker the fuller it is. Decorative: the booking count is stated beside it. */
export function OccupancyBar({ slots, capacity }: OccupancyBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bar, slots.length <= MAX_SPACED_SLOT_COUNT && styles.spaced]}>
      {slots.map(({ startsAt, remainingCount }) => {
        const bookedFraction = 1 - remainingCount / capacity;
        const opacity = Math.max(bookedFraction, MIN_BOOKED_OPACITY);
        return (
          <View
            key={startsAt.getTime()}
            style={[styles.segment, bookedFraction > 0 && [styles.booked, { opacity }]]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: "row", borderRadius: radius.pill, overflow: "hidden" },
  spaced: { gap: 2 },
  segment: { flex: 1, height: 8, backgroundColor: colors.border },
  booked: { backgroundColor: colors.primary },
}));
