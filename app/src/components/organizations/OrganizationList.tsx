import type { Membership } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectOrganization } from "../../api/session";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity, useSession } from "../../hooks/useSession";
import { formatUnit, joinDetails } from "../../i18n/formatters";
import { setActiveOrganization } from "../../stores/preferencesStore";
import { Icon } from "../ui/Icon";
import { ListGroup, ListRow } from "../ui/ListRow";

function OrganizationRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation(["organizations", "common"]);
  const { uid, orgId: activeOrgId } = useCommunity();
  const { orgId, role, unit } = membership;
  const organization = useLiveDocument(selectOrganization(orgId));
  const isActive = orgId === activeOrgId;
  return (
    <ListRow
      icon="business"
      tone={isActive ? "primary" : "neutral"}
      title={organization.data?.name ?? t("common:states.loading")}
      subtitle={joinDetails(
        t(`roles.${role}`),
        unit && formatUnit(unit),
        isActive && t("switcher.current"),
      )}
      trailing={isActive ? <Icon name="checkmark-circle" size={22} color="primary" /> : null}
      // Without its document, the organization would open on a screen with no way back.
      disabled={!organization.data}
      onPress={isActive ? undefined : () => setActiveOrganization(uid, orgId)}
    />
  );
}

/** The user's organizations, to switch between, and the ways to add one. */
export function OrganizationList() {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { user, memberships } = useSession();
  const { isManager } = useCommunity();
  return (
    <ListGroup>
      {memberships.map((membership) => (
        <OrganizationRow key={membership.id} membership={membership} />
      ))}
      <ListRow
        icon="key-outline"
        title={t("switcher.join")}
        onPress={() => navigation.navigate("JoinCommunity")}
      />
      {isManager || user?.applicationOrgId ? (
        <ListRow
          icon={user?.applicationOrgId ? "time-outline" : "add"}
          title={t(user?.applicationOrgId ? "switcher.application" : "switcher.apply")}
          onPress={() => navigation.navigate("Application")}
        />
      ) : null}
    </ListGroup>
  );
}
