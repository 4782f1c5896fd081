import { useTranslation } from "react-i18next";
import { CommunityFeed } from "../../components/community/CommunityFeed";
import { StackHeader } from "../../components/ui/Headers";
import { Screen } from "../../components/ui/Screen";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

export function NewsAndEventsScreen() {
  const { t } = useTranslation("community");
  const { organization } = useCommunity();
  const params = useRouteParams<"NewsAndEvents">();
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("memberTitle")} subtitle={organization.name} />}
    >
      <CommunityFeed initialFilter={params?.filter} />
    </Screen>
  );
}
