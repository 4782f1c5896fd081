import { NavigationContext } from "@react-navigation/native";
import { createContext, use, useCallback, useSyncExternalStore } from "react";

/** A sheet's content is rendered outside its screen, so the sheet passes that screen's focus on. */
export const IsSheetInFrontContext = createContext(true);

/** Like `useIsFocused`, which throws outside a navigation container; this is true there. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener("focus", onChange);
      const unsubscribeFromBlur = navigation?.addListener("blur", onChange);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** False while another screen covers the caller's screen. Whatever draws above the navigator must then hide. */
export function useIsInFront(): boolean {
  const isScreenFocused = useIsScreenFocused();
  return use(IsSheetInFrontContext) && isScreenFocused;
}
