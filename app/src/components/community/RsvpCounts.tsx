import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { useTranslation } from "react-i18next";
import { Chip } from "../ui/Chip";

/** The chips of an event's answers, for a wrapping `Row`. */
export function RsvpCounts({ event: { yesCount, noCount } }: { event: CommunityEvent }) {
  const { t } = useTranslation("community");
  if (yesCount + noCount === 0) return <Chip label={t("event.noAnswers")} />;
  return (
    <>
      <Chip label={t("event.going", { count: yesCount })} tone="primary" icon="people" />
      {noCount > 0 ? <Chip label={t("event.notGoing", { count: noCount })} /> : null}
    </>
  );
}
