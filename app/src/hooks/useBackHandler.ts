import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is defined, Android's back button calls it and does nothing else. The newest handler wins. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  const isEnabled = Platform.OS === "android" && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
