import type { ProviderRelation } from "@commonkeep/domain/dispatch/documents";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useBlockAction } from "../../hooks/dispatch/useBlockAction";
import { ActionSheet } from "../ui/ActionSheet";
import { ListRow } from "../ui/ListRow";

/** An organization that prefers the signed-in provider, or that the provider has blocked. */
export const OrganizationRow = memo(function OrganizationRow({
  relation,
}: {
  relation: ProviderRelation;
}) {
  const { t } = useTranslation("dispatch");
  const blockAction = useBlockAction(relation, relation);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isBlocked = relation.isBlockedByProvider;
  return (
    <>
      <ListRow
        title={relation.orgName}
        subtitle={t(isBlocked ? "organizations.blockedDetail" : "organizations.preferred")}
        icon={isBlocked ? "ban" : "ribbon"}
        tone={isBlocked ? "danger" : "primary"}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen ? (
        <ActionSheet
          title={relation.orgName}
          actions={[blockAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      ) : null}
    </>
  );
});
