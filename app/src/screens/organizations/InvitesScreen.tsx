import type { InviteCode, MembershipRole } from "@commonkeep/domain/organizations/documents";
import {
  isInviteCodeUsable,
  MANAGER_CODE_LIFETIME_DAYS,
} from "@commonkeep/domain/organizations/inviteCodes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectActiveInviteCodes } from "../../api/organizations";
import { InviteCodeCard } from "../../components/organizations/InviteCodeCard";
import { PropertyField } from "../../components/organizations/PropertyField";
import { StackHeader } from "../../components/ui/Headers";
import { Notice } from "../../components/ui/Notice";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { useFirstProperty } from "../../hooks/organizations/useFirstProperty";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

const ROLE_ORDER = ["member", "manager"] as const;

function renderInviteCode(inviteCode: InviteCode) {
  return <InviteCodeCard inviteCode={inviteCode} />;
}

export function InvitesScreen() {
  const { t } = useTranslation("organizations");
  const { orgId, organization } = useCommunity();
  const now = useNow();
  const createInviteCode = useOperation("createInviteCode");
  const [role, setRole] = useState<MembershipRole>("member");
  const [chosenPropertyId, setChosenPropertyId] = useState(useRouteParams<"Invites">()?.propertyId);
  const firstProperty = useFirstProperty();

  const isForResidents = role === "member";
  const propertyId = isForResidents ? (chosenPropertyId ?? firstProperty.data?.id) : undefined;
  const isAwaitingProperty = isForResidents && !propertyId;
  const activeCodes = useLiveQuery(
    isAwaitingProperty ? null : selectActiveInviteCodes(orgId, role, propertyId),
  );
  const isUsable = (code: InviteCode) => isInviteCodeUsable(code, organization, now);
  const usableCodes = {
    ...(isAwaitingProperty ? firstProperty : activeCodes),
    data: activeCodes.data.filter(isUsable),
    // The list is newest first, so everything after an expired code has expired too.
    hasMore: activeCodes.hasMore && activeCodes.data.every(isUsable),
  };
  // A property's residents share one code; each manager needs their own.
  const canCreate =
    usableCodes.status === "ready" && (!isForResidents || usableCodes.data.length === 0);

  const listHeader = (
    <>
      <SegmentedControl<MembershipRole>
        options={ROLE_ORDER.map((value) => ({ value, label: t(`invites.${value}.segment`) }))}
        value={role}
        onChange={setRole}
      />
      {isForResidents && firstProperty.hasSeveral ? (
        <PropertyField propertyId={propertyId} onChange={setChosenPropertyId} />
      ) : null}
      {isForResidents ? null : (
        <Notice
          tone="info"
          title={t("invites.managerTitle")}
          message={t("invites.managerMessage", { days: MANAGER_CODE_LIFETIME_DAYS })}
        />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t("invites.title")} subtitle={organization.name} />}
      footer={
        canCreate ? (
          <SubmitButton
            variant={usableCodes.data.length > 0 ? "secondary" : "primary"}
            label={t(`invites.${role}.create`)}
            onPress={() => createInviteCode({ orgId, role, propertyId })}
          />
        ) : null
      }
    >
      <QueryList
        query={usableCodes}
        renderItem={renderInviteCode}
        header={listHeader}
        skeleton="detail"
        empty={{
          icon: "qr-code-outline",
          title: t(`invites.${role}.emptyTitle`),
          message: t(`invites.${role}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
