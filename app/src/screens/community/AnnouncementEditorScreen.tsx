import { useTranslation } from "react-i18next";
import { selectAnnouncement } from "../../api/community";
import { AnnouncementForm } from "../../components/community/AnnouncementForm";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";

export function AnnouncementEditorScreen() {
  const { t } = useTranslation("community");
  const announcementId = useRouteParams<"AnnouncementEditor">()?.announcementId;
  const query = useLiveDocument(announcementId ? selectAnnouncement(announcementId) : null);
  if (!announcementId || query.data) return <AnnouncementForm existing={query.data} />;
  return (
    <QueryFallbackScreen title={t("announcementEditor.editTitle")} query={query} skeleton="form" />
  );
}
