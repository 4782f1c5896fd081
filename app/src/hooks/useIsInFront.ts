import { useIsFocused } from "@react-navigation/native";
import { createContext, use } from "react";

/** A sheet's content is rendered outside its screen, so the sheet passes that screen's focus on. */
export const IsSheetInFrontContext = createContext(true);

/** False while another screen covers the caller's screen. Whatever draws above the navigator must then hide. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return use(IsSheetInFrontContext) && isFocused;
}
