import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Text } from "./Text";

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: "danger" | "primary";
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing at zero. */
export function CountBadge({ count, tone = "danger", style }: CountBadgeProps) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tone === "danger" ? colors.dangerSurface : colors.primary },
        style,
      ]}
    >
      <Text
        variant="tab"
        color={tone === "danger" ? "onDangerSurface" : "onPrimary"}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
