import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = "text",
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
