import type { Job } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { PhotoStrip } from "../photos/PhotoStrip";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";

type Report = Pick<Job, "providerName" | "completionNotes" | "completionPhotoKeys" | "noAccess">;

/** What the provider reported at the end of the visit. Place it in a `Card`. */
export function CompletionReport({ report }: { report: Report }) {
  const { t } = useTranslation("jobs");
  const { providerName, completionNotes, noAccess } = report;
  return (
    <>
      {noAccess ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t("noAccess.notice", { name: providerName })}
          message={completionNotes ?? undefined}
        />
      ) : null}
      {!noAccess && completionNotes ? <Text selectable>{completionNotes}</Text> : null}
      <PhotoStrip photoKeys={report.completionPhotoKeys} />
    </>
  );
}
