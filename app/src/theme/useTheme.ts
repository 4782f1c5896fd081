import { StyleSheet, useColorScheme } from "react-native";
import { usePreferencesStore } from "../stores/preferencesStore";
import { COLORS_BY_SCHEME, type Colors } from "./colors";

/** Returns the active theme: the user's override, else the system's. */
export function useTheme() {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const preference = usePreferencesStore((state) => state.theme);
  const scheme = preference === "system" ? systemScheme : preference;
  return { scheme, colors: COLORS_BY_SCHEME[scheme] } as const;
}

/** Returns a hook for styles that depend on theme colors. Both variants are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
