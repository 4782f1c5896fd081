import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";
import type { RootParams, TabParams } from "./routes";

/** `useNavigation` with `push` and `replace`, for a screen of the root stack. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}

/** Returns a function that closes any pushed screens and selects a tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (tabName: Exclude<keyof TabParams, "More">) =>
      navigation.navigate("Tabs", { screen: tabName }, { pop: true }),
    [navigation],
  );
}
