import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.2;

/** True at a system text size where side-by-side content needs more than one line. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
