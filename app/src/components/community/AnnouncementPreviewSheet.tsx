import type { Announcement } from "@commonkeep/domain/community/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectAudience } from "../../api/community";
import { useCount } from "../../hooks/useCount";
import { useCommunity } from "../../hooks/useSession";
import { joinDetails } from "../../i18n/formatters";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { AnnouncementSummary } from "./AnnouncementSummary";

interface AnnouncementPreviewSheetProps {
  draft: Pick<Announcement, "title" | "body" | "pinned" | "pushed" | "propertyName">;
  propertyId: string | null;
  confirmLabel: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Shows an announcement as residents will see it, with the number of recipients, before it is sent. */
export function AnnouncementPreviewSheet({
  draft,
  propertyId,
  confirmLabel,
  onConfirm,
  onClose,
}: AnnouncementPreviewSheetProps) {
  const { t } = useTranslation("community");
  const { orgId, membership } = useCommunity();
  const [createdAt] = useState(() => new Date());
  const audienceCount = useCount(selectAudience(orgId, propertyId));
  // The author is never notified.
  const authorCount = propertyId === null || propertyId === membership.propertyId ? 1 : 0;

  return (
    <Sheet
      title={t("announcementEditor.preview")}
      subtitle={t("announcementEditor.previewSubtitle")}
      onClose={onClose}
      footer={<SubmitButton label={confirmLabel} icon="send" onPress={onConfirm} />}
    >
      <Notice
        tone="info"
        icon={draft.pushed ? "notifications" : "people"}
        title={
          audienceCount === undefined
            ? t("announcementEditor.counting")
            : t("announcementEditor.recipients", { count: audienceCount - authorCount })
        }
        message={joinDetails(
          draft.propertyName ?? t("announcement.everyone"),
          t(draft.pushed ? "announcement.withPush" : "announcement.withoutPush"),
        )}
      />
      <Card>
        <AnnouncementSummary announcement={{ ...draft, createdAt }} />
      </Card>
    </Sheet>
  );
}
