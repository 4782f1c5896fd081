import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { getOfferStatus } from "@commonkeep/domain/dispatch/offerRules";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { Chip } from "../ui/Chip";
import { formatTimeLeft } from "./formatters";

export const COUNTDOWN_INTERVAL_MS = 15_000;
const URGENT_TIME_LEFT_MS = 2 * 3_600_000;

/** The countdown of an unanswered offer, or how it ended. */
export function OfferStatusChip({ offer }: { offer: Offer }) {
  const { t } = useTranslation("dispatch");
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const status = getOfferStatus(offer, now);
  if (status === "accepted")
    return <Chip label={t("offerStatus.accepted")} tone="primary" icon="checkmark" />;
  if (status !== "sent") return <Chip label={t(`offerStatus.${status}`)} />;
  const isUrgent = offer.expiresAt.getTime() - now.getTime() <= URGENT_TIME_LEFT_MS;
  return (
    <Chip
      label={formatTimeLeft(offer.expiresAt, now)}
      tone={isUrgent ? "danger" : "warning"}
      icon="time"
    />
  );
}
