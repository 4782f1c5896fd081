import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "../../theme/colors";
import { fontFamilies, radius, spacing } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. It is as wide as its text inside a `Row`; a `Column` needs `align="flex-start"`. */
export function Chip({ label, tone = "neutral", icon }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} size={13} color={foreground} /> : null}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  label: { fontFamily: fontFamilies.semiBold, flexShrink: 1 },
});
