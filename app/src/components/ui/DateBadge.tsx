import { View } from "react-native";
import { formatInstant } from "../../i18n/formatters";
import { TONES, type Tone } from "../../theme/colors";
import { radius } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Text } from "./Text";

/** A calendar leaf: the month above the day. */
export function DateBadge({
  instant,
  timeZone,
  tone = "primary",
}: {
  instant: Date;
  timeZone?: string;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={{
        minWidth: 48,
        padding: 6,
        alignItems: "center",
        borderRadius: radius.tile,
        backgroundColor: colors[background],
      }}
    >
      <Text variant="tab" color={foreground}>
        {formatInstant(instant, "shortMonth", timeZone).toUpperCase()}
      </Text>
      <Text variant="heading" color={foreground}>
        {formatInstant(instant, "day", timeZone)}
      </Text>
    </View>
  );
}
