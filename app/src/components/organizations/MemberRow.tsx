import type { Membership } from "@commonkeep/domain/organizations/documents";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";

interface MemberRowProps {
  membership: Membership;
  propertyName?: string;
  onPress(membership: Membership): void;
}

export const MemberRow = memo(function MemberRow({
  membership,
  propertyName,
  onPress,
}: MemberRowProps) {
  const { t } = useTranslation("organizations");
  const { displayName, unit, role } = membership;
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails(
        propertyName,
        unit && formatUnit(unit),
        role === "manager" && t("roles.manager"),
      )}
      onPress={() => onPress(membership)}
    />
  );
});
