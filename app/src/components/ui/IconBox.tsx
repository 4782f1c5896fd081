import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "../../theme/colors";
import { radius } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconBox({ icon, tone = "neutral", size = 40, round }: IconBoxProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.tile };
  return (
    <View style={[styles.box, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: "center", justifyContent: "center" } });
