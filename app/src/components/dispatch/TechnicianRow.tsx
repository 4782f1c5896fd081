import type { ProviderRelation } from "@commonkeep/domain/dispatch/documents";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useBlockAction } from "../../hooks/dispatch/useBlockAction";
import { useOperation } from "../../hooks/useOperation";
import { joinDetails } from "../../i18n/formatters";
import { showToast } from "../../stores/overlayStore";
import { ActionSheet } from "../ui/ActionSheet";
import { Avatar } from "../ui/Avatar";
import { Chip } from "../ui/Chip";
import { ListRow } from "../ui/ListRow";

/** A provider that the organization prefers or has blocked. */
export const TechnicianRow = memo(function TechnicianRow({
  relation,
}: {
  relation: ProviderRelation;
}) {
  const { t } = useTranslation(["dispatch", "common"]);
  const setProviderPreferred = useOperation("setProviderPreferred");
  const blockAction = useBlockAction(relation, relation);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { orgId, providerId, businessName, providerName, trades = [] } = relation;
  const details = joinDetails(
    providerName,
    trades.map((trade) => t(`common:trades.${trade}`)).join(", "),
  );
  const blockedLabel = relation.isBlockedByOrganization && t("blocking.blocked");

  async function removeTechnician() {
    await setProviderPreferred({ orgId, providerId, isPreferred: false });
    showToast(t("ownTechnicians.removed", { name: businessName }));
  }

  return (
    <>
      <ListRow
        title={businessName}
        subtitle={details}
        accessibleName={joinDetails(businessName, blockedLabel, details)}
        leading={<Avatar name={providerName ?? businessName} />}
        trailing={blockedLabel ? <Chip label={blockedLabel} tone="danger" /> : null}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen ? (
        <ActionSheet
          title={businessName}
          actions={[
            relation.isPreferred && {
              label: t("ownTechnicians.remove"),
              icon: "person-remove-outline",
              requiresNetwork: true,
              onPress: removeTechnician,
            },
            blockAction,
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  );
});
