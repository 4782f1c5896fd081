import type { Membership } from "@commonkeep/domain/organizations/documents";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOpenChat } from "../../hooks/messages/useOpenChat";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { showDialog, showToast } from "../../stores/overlayStore";
import { ActionSheet } from "../ui/ActionSheet";

interface MemberActionSheetProps {
  membership: Membership;
  onEditUnit(): void;
  onClose(): void;
}

/** What a manager can do with one person. */
export function MemberActionSheet({ membership, onEditUnit, onClose }: MemberActionSheetProps) {
  const { t } = useTranslation("organizations");
  const navigation = useNavigation();
  const { uid, orgId, organization } = useCommunity();
  const openChat = useOpenChat();
  const removeMembership = useOperation("removeMembership");
  const { userId, displayName: name, role, propertyId, unit } = membership;
  const isOther = userId !== uid;
  const prefill = propertyId && unit ? { propertyId, unit, residentId: userId } : null;

  async function confirmRemoval() {
    const isConfirmed = await showDialog({
      title: t("people.removeTitle", { name }),
      message: t("people.removeMessage"),
      icon: "person-remove",
      tone: "danger",
      confirmLabel: t("people.removeConfirm"),
    });
    if (!isConfirmed) return;
    await removeMembership({ orgId, userId });
    showToast(t("people.removed", { name }));
  }

  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        role === "member" && {
          label: t("people.message"),
          icon: "chatbubble-outline",
          requiresNetwork: true,
          onPress: () => openChat({ orgId, memberId: userId }),
        },
        isOther &&
          prefill && {
            label: t("people.report"),
            icon: "construct-outline",
            onPress: () => navigation.navigate("NewRequest", { prefill }),
          },
        {
          label: t(unit ? "people.changeUnit" : "people.setUnit"),
          icon: "home-outline",
          requiresNetwork: true,
          onPress: onEditUnit,
        },
        isOther && {
          label: t("people.remove", { name: organization.name }),
          icon: "person-remove-outline",
          isDestructive: true,
          requiresNetwork: true,
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
