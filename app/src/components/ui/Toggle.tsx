import { selectionAsync } from "expo-haptics";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { radius, sizes } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { ListRow, type ListRowProps } from "./ListRow";
import { Touchable } from "./Touchable";

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A switch that looks the same on both platforms and has a full-size touch target. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  const offset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 160 }) }],
  }));

  function handlePress() {
    void selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

export function ToggleRow({
  value,
  onChange,
  disabled,
  ...row
}: Omit<ToggleProps, "label"> & Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone">) {
  return (
    <ListRow
      {...row}
      trailing={<Toggle label={row.title} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  disabled: { opacity: 0.5 },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrandSurface,
  },
}));
