import { View } from "react-native";
import { radius, sizes, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import type { Option } from "./ChoiceChips";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? "text" : "textSecondary"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: TRACK_PADDING,
    borderRadius: radius.tile + 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    minWidth: sizes.touchTarget - 2 * TRACK_PADDING,
    paddingHorizontal: spacing.sm,
    justifyContent: "center",
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
