import type { ProviderRelation } from "@commonkeep/domain/dispatch/documents";
import { useTranslation } from "react-i18next";
import { selectProviderRelations } from "../../api/dispatch";
import { OrganizationRow } from "../../components/dispatch/OrganizationRow";
import { TechnicianCodeForm } from "../../components/dispatch/TechnicianCodeForm";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";

function renderOrganization(relation: ProviderRelation) {
  return <OrganizationRow relation={relation} />;
}

export function ProviderOrganizationsScreen() {
  const { t } = useTranslation("dispatch");
  const relations = useLiveQuery(selectProviderRelations(useSession().uid));
  return (
    <Screen scroll={false} header={<StackHeader title={t("organizations.title")} />}>
      <QueryList
        grouped
        query={relations}
        renderItem={renderOrganization}
        header={<TechnicianCodeForm />}
        empty={{
          compact: true,
          icon: "business-outline",
          title: t("organizations.emptyTitle"),
          message: t("organizations.emptyMessage"),
        }}
      />
    </Screen>
  );
}
