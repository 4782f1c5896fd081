import type { Membership } from "@commonkeep/domain/organizations/documents";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { selectProperty } from "../../api/session";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";

interface MemberRowProps {
  membership: Membership;
  showsProperty: boolean;
  onPress(membership: Membership): void;
}

export const MemberRow = memo(function MemberRow({
  membership,
  showsProperty,
  onPress,
}: MemberRowProps) {
  const { t } = useTranslation("organizations");
  const { displayName, propertyId, unit, role } = membership;
  const property = useLiveDocument(showsProperty && propertyId ? selectProperty(propertyId) : null);
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails(
        property.data?.name,
        unit && formatUnit(unit),
        role === "manager" && t("roles.manager"),
      )}
      onPress={() => onPress(membership)}
    />
  );
});
