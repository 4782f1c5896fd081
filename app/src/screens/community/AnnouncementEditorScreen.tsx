import { useTranslation } from "react-i18next";
import { selectAnnouncement } from "../../api/community";
import { AnnouncementForm } from "../../components/community/AnnouncementForm";
import { StackHeader } from "../../components/ui/Headers";
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useRouteParams } from "../../navigation/useRouteParams";

export function AnnouncementEditorScreen() {
  const { t } = useTranslation("community");
  const announcementId = useRouteParams<"AnnouncementEditor">()?.announcementId;
  const query = useLiveDocument(announcementId ? selectAnnouncement(announcementId) : null);
  if (!announcementId || query.data) return <AnnouncementForm existing={query.data} />;
  return (
    <Screen header={<StackHeader title={t("announcementEditor.editTitle")} />}>
      <QueryFallback query={query} skeleton="card" />
    </Screen>
  );
}
