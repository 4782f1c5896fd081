import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isHandledExternally } from "@commonkeep/domain/requests/requestFields";
import { isRequestOpen, REVIEW_STATUSES } from "@commonkeep/domain/requests/requestState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { showToast } from "../../stores/overlayStore";
import { ActionSheet, type SheetAction } from "../ui/ActionSheet";
import { ReasonSheet } from "../ui/ReasonSheet";
import { ExternalHandlingSheet } from "./ExternalHandlingSheet";

type ClosingSheetName = "reject" | "close" | "cancel" | "markFixed";
export type RequestSheetName = ClosingSheetName | "menu" | "external";

interface RequestSheetProps<Name> {
  request: MaintenanceRequest;
  sheetName: Name;
  /** Opens another sheet, or with null closes this one. */
  onChange(sheetName: RequestSheetName | null): void;
}

/** Every action of the menu ends the request or replaces a job, so it exists while the user may do that. */
export function hasRequestMenu(request: MaintenanceRequest, isManager: boolean): boolean {
  if (!isManager) return REVIEW_STATUSES.includes(request.status);
  return isRequestOpen(request.status) && !request.activeJobId;
}

function MenuSheet({ request, onChange }: Omit<RequestSheetProps<never>, "sheetName">) {
  const { t } = useTranslation(["requests", "common"]);
  const navigation = useNavigation();
  const { isManager } = useCommunity();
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
    onPress: () => onChange(name),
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
    <ActionSheet
      title={t("common:moreActions")}
      actions={isManager ? managerActions : residentActions}
      onClose={() => onChange(null)}
    />
  );
}

function ClosingSheet({ request, sheetName, onChange }: RequestSheetProps<ClosingSheetName>) {
  const { t } = useTranslation("requests");
  const rejectRequest = useOperation("rejectRequest");
  const closeRequest = useOperation("closeRequest");
  const isFixed = sheetName === "markFixed";

  async function submitReason(reason: string) {
    const input = { requestId: request.id, reason };
    await (sheetName === "reject" ? rejectRequest(input) : closeRequest({ ...input, isFixed }));
    showToast(t(`${sheetName}.done`));
  }

  return (
    <ReasonSheet
      title={t(`${sheetName}.title`)}
      subtitle={t(`${sheetName}.subtitle`)}
      confirmLabel={t(`${sheetName}.confirm`)}
      suggestions={t(`${sheetName}.suggestions`, { returnObjects: true })}
      isDestructive={!isFixed}
      onSubmit={submitReason}
      onClose={() => onChange(null)}
    />
  );
}

/** The open sheet of the request detail. */
export function RequestSheets({ sheetName, ...props }: RequestSheetProps<RequestSheetName>) {
  if (sheetName === "menu") return <MenuSheet {...props} />;
  if (sheetName === "external")
    return <ExternalHandlingSheet request={props.request} onClose={() => props.onChange(null)} />;
  return <ClosingSheet sheetName={sheetName} {...props} />;
}
