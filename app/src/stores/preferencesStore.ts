import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

interface Preferences {
  theme: ThemePreference;
  /** The organization that each uid opened last on this phone. */
  activeOrgIds: Record<string, string>;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", activeOrgIds: {} }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setThemePreference(theme: ThemePreference): void {
  usePreferencesStore.setState({ theme });
}

export function setActiveOrganization(uid: string, orgId: string): void {
  usePreferencesStore.setState(({ activeOrgIds }) => ({
    activeOrgIds: { ...activeOrgIds, [uid]: orgId },
  }));
}
