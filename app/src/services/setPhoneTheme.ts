import { Appearance } from "react-native";
import type { ThemePreference } from "../stores/preferencesStore";

export function setPhoneTheme(theme: ThemePreference): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
