import { Platform, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";

const SELECTION_ALPHA = "4D";

/** Returns the theme's props for a `TextInput`. */
export function useInputAppearance(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textSecondary,
    keyboardAppearance: scheme,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    // iOS lightens this color itself. Android draws it as given, and an opaque one hides the text.
    selectionColor: Platform.OS === "android" ? colors.primary + SELECTION_ALPHA : colors.primary,
  };
}
