import type { Announcement } from "@commonkeep/domain/community/documents";
import { i18n } from "../../i18n/i18n";

/** "Sent to 86 people", or "Sending…" until the delivery is complete. */
export function formatDelivery({ recipientCount }: Announcement): string {
  return recipientCount === null
    ? i18n.t("community:announcement.sending")
    : i18n.t("community:announcement.sentTo", { count: recipientCount });
}
