import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectAnnouncement } from "../../api/community";
import { AnnouncementArticle } from "../../components/community/AnnouncementArticle";
import { AnnouncementMenu } from "../../components/community/AnnouncementMenu";
import { formatDelivery } from "../../components/community/formatDelivery";
import { ShareAnnouncementSheet } from "../../components/community/ShareAnnouncementSheet";
import { StackHeader } from "../../components/ui/Headers";
import { ListGroup, ListRow } from "../../components/ui/ListRow";
import { QueryView } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function AnnouncementDetailScreen() {
  const { t } = useTranslation("community");
  const { organization, isManager } = useCommunity();
  const { announcementId } = useRouteParams<"AnnouncementDetail">();
  const query = useLiveDocument(selectAnnouncement(announcementId));
  const [isSharing, setIsSharing] = useState(false);
  const managed = isManager ? query.data : undefined;

  return (
    <Screen
      header={
        <StackHeader
          title={t("announcement.title")}
          subtitle={organization.name}
          actions={managed ? <AnnouncementMenu announcement={managed} /> : null}
        />
      }
      footer={
        managed ? (
          <SubmitButton
            label={t("notice.button")}
            icon="share-outline"
            variant="secondary"
            onPress={() => setIsSharing(true)}
          />
        ) : null
      }
    >
      <QueryView query={query} skeleton="card">
        {(announcement) => <AnnouncementArticle announcement={announcement} />}
      </QueryView>
      {managed ? (
        <ListGroup>
          <ListRow
            icon={managed.pushed ? "notifications" : "people"}
            tone="primary"
            title={formatDelivery(managed)}
            subtitle={t(managed.pushed ? "announcement.withPush" : "announcement.withoutPush")}
          />
        </ListGroup>
      ) : null}
      {managed && isSharing ? (
        <ShareAnnouncementSheet announcement={managed} onClose={() => setIsSharing(false)} />
      ) : null}
    </Screen>
  );
}
