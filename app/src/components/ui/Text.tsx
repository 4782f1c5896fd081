import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../../theme/colors";
import { MAX_FONT_SCALE, typography, type TextVariant } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  align,
  fill,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
