import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { showDialog } from "../../stores/overlayStore";
import { SubmitButton } from "../ui/SubmitButton";

export function LeaveOrganizationButton() {
  const { t } = useTranslation("organizations");
  const { uid, orgId, organization } = useCommunity();
  const { name } = organization;
  const removeMembership = useOperation("removeMembership");

  async function confirmLeaving() {
    const isConfirmed = await showDialog({
      title: t("switcher.leaveTitle", { name }),
      message: t("switcher.leaveMessage"),
      icon: "exit",
      tone: "danger",
      confirmLabel: t("switcher.leaveConfirm"),
    });
    if (isConfirmed) await removeMembership({ orgId, userId: uid });
  }

  return (
    <SubmitButton
      variant="dangerLink"
      label={t("switcher.leave", { name })}
      onPress={confirmLeaving}
    />
  );
}
