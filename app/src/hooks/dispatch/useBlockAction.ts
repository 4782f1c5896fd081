import type { ProviderRelation } from "@commonkeep/domain/dispatch/documents";
import { useTranslation } from "react-i18next";
import type { SheetAction } from "../../components/ui/ActionSheet";
import { showDialog, showToast } from "../../stores/overlayStore";
import { useOperation } from "../useOperation";
import { useSession } from "../useSession";

type Parties = Pick<ProviderRelation, "orgId" | "orgName" | "providerId" | "businessName">;

/** Returns the sheet action with which the signed-in side blocks or unblocks the other one of `parties`. */
export function useBlockAction(
  parties: Parties,
  relation: ProviderRelation | undefined,
): SheetAction {
  const { t } = useTranslation("dispatch");
  const setProviderBlocked = useOperation("setProviderBlocked");
  const { orgId, providerId } = parties;
  const isProvider = useSession().uid === providerId;
  const name = isProvider ? parties.orgName : parties.businessName;
  const isBlocked =
    (isProvider ? relation?.isBlockedByProvider : relation?.isBlockedByOrganization) ?? false;

  function confirmBlock() {
    return showDialog({
      title: t("blocking.confirmTitle", { name }),
      message: t(isProvider ? "blocking.providerMessage" : "blocking.managerMessage"),
      icon: "ban",
      tone: "danger",
      confirmLabel: t("blocking.confirm"),
    });
  }

  return {
    label: t(isBlocked ? "blocking.unblock" : "blocking.block", { name }),
    icon: isBlocked ? "checkmark-circle-outline" : "ban-outline",
    isDestructive: !isBlocked,
    requiresNetwork: true,
    async onPress() {
      if (!isBlocked && !(await confirmBlock())) return;
      await setProviderBlocked({ orgId, providerId, isBlocked: !isBlocked });
      showToast(t(isBlocked ? "blocking.didUnblock" : "blocking.didBlock", { name }));
    },
  };
}
