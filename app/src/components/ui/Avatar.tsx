import { StyleSheet, View } from "react-native";
import { TONES } from "../../theme/colors";
import { radius, sizes } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Text } from "./Text";

const AVATAR_TONES = ["primary", "info", "warning", "diagnosis"] as const;

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();
}

/** Initials on a tint that is stable for `name`. */
export function Avatar({ name, size = sizes.touchTarget }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, background } = TONES[AVATAR_TONES[hash % AVATAR_TONES.length] ?? "primary"];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant={size > 56 ? "title" : "bodyStrong"}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
