import { DateTime } from "luxon";
import { i18n } from "../../i18n/i18n";

/** Says that the times shown are the property's; undefined while the phone's clock agrees with `timeZone`. */
export function formatTimeZoneHint(timeZone: string): string | undefined {
  const now = DateTime.now();
  return now.setZone(timeZone).offset === now.offset ? undefined : i18n.t("community:timeZoneHint");
}
