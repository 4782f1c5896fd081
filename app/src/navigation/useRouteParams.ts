import { useRoute, type RouteProp } from "@react-navigation/native";
import type { RootParams } from "./routes";

/** Returns the parameters of the current screen, whose route is `Name`. */
export function useRouteParams<Name extends keyof RootParams>(): RootParams[Name] {
  return useRoute<RouteProp<RootParams, Name>>().params as RootParams[Name];
}
