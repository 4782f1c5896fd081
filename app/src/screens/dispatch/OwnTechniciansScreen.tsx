import type { ProviderRelation } from "@commonkeep/domain/dispatch/documents";
import { useTranslation } from "react-i18next";
import { selectOrganizationRelations } from "../../api/dispatch";
import { TechnicianInviteCard } from "../../components/dispatch/TechnicianInviteCard";
import { TechnicianRow } from "../../components/dispatch/TechnicianRow";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";

function renderTechnician(relation: ProviderRelation) {
  return <TechnicianRow relation={relation} />;
}

export function OwnTechniciansScreen() {
  const { t } = useTranslation("dispatch");
  const { orgId, organization } = useCommunity();
  const relations = useLiveQuery(selectOrganizationRelations(orgId));
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("ownTechnicians.title")} subtitle={organization.name} />}
    >
      <QueryList
        grouped
        query={relations}
        renderItem={renderTechnician}
        header={<TechnicianInviteCard />}
        empty={{
          compact: true,
          icon: "ribbon-outline",
          title: t("ownTechnicians.emptyTitle"),
          message: t("ownTechnicians.emptyMessage"),
        }}
      />
    </Screen>
  );
}
