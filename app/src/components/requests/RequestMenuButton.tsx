import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isHandledExternally } from "@commonkeep/domain/requests/requestFields";
import { isRequestOpen, REVIEW_STATUSES } from "@commonkeep/domain/requests/requestState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCommunity } from "../../hooks/useSession";
import type { SheetAction } from "../ui/ActionSheet";
import { MenuButton } from "../ui/MenuButton";
import type { RequestSheetName } from "./RequestSheets";

interface RequestMenuButtonProps {
  request: MaintenanceRequest;
  onOpenSheet(sheetName: RequestSheetName): void;
}

/** Every action of the menu ends the request or replaces a job, so it exists while the user may do that. */
function hasRequestMenu(request: MaintenanceRequest, isManager: boolean): boolean {
  if (!isManager) return REVIEW_STATUSES.includes(request.status);
  return isRequestOpen(request.status) && !request.activeJobId;
}

/** The header menu of the request detail. Renders nothing while the user has no action in it. */
export function RequestMenuButton({ request, onOpenSheet }: RequestMenuButtonProps) {
  const { t } = useTranslation(["requests", "common"]);
  const navigation = useNavigation();
  const { isManager } = useCommunity();
  if (!hasRequestMenu(request, isManager)) return null;

  const isExternal = isHandledExternally(request);

  const createAction = (
    name: RequestSheetName,
    label: string,
    icon: SheetAction["icon"],
  ): SheetAction => ({
    label,
    icon,
    requiresNetwork: true,
    isDestructive: name === "close" || name === "cancel",
    onPress: () => onOpenSheet(name),
  });
  const managerActions = [
    request.status === "approved" &&
      createAction(
        "external",
        t(isExternal ? "external.edit" : "external.action"),
        "hammer-outline",
      ),
    isExternal && {
      label: t("detail.matchTechnicians"),
      icon: "people-outline" as const,
      onPress: () => navigation.navigate("Match", { requestId: request.id }),
    },
    !isExternal && createAction("markFixed", t("markFixed.title"), "checkmark-circle-outline"),
    createAction("close", t("close.title"), "close-circle-outline"),
  ];
  const residentActions = [createAction("cancel", t("cancel.title"), "close-circle-outline")];

  return (
    <MenuButton
      title={t("common:moreActions")}
      actions={isManager ? managerActions : residentActions}
    />
  );
}
