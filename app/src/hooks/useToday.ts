import { DateTime } from "luxon";
import { useNow } from "./useNow";

/** Returns the phone's date as `yyyy-mm-dd`. */
export function useToday(): string {
  return DateTime.fromJSDate(useNow()).toISODate() ?? "";
}
