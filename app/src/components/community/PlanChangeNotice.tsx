import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { formatAge, joinDetails } from "../../i18n/formatters";
import { Notice } from "../ui/Notice";
import { formatPlanChange } from "./eventFormatters";

interface PlanChangeNoticeProps {
  event: CommunityEvent;
  /** For a card that opens the event, where the history is. */
  showsHistoryHint?: boolean;
}

/** The latest change of time or place of an event that is still ahead. Otherwise renders nothing. */
export function PlanChangeNotice({ event, showsHistoryHint }: PlanChangeNoticeProps) {
  const { t } = useTranslation("community");
  const now = useNow();
  const { lastPlanChange, cancelledAt, endsAt, timeZone } = event;
  if (!lastPlanChange || cancelledAt || endsAt <= now) return null;
  return (
    <Notice
      tone="info"
      icon="create-outline"
      title={formatPlanChange(lastPlanChange.change, timeZone)}
      message={joinDetails(
        t("event.changedAt", { age: formatAge(lastPlanChange.changedAt, now, true) }),
        showsHistoryHint && t("event.seeHistory"),
      )}
    />
  );
}
