import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ReasonSheet } from "../ui/ReasonSheet";
import { ExternalHandlingSheet } from "./ExternalHandlingSheet";

type ClosingSheetName = "reject" | "close" | "cancel" | "markFixed";
export type RequestSheetName = ClosingSheetName | "external";

interface RequestSheetProps<Name> {
  request: MaintenanceRequest;
  sheetName: Name;
  onClose(): void;
}

function ClosingSheet({ request, sheetName, onClose }: RequestSheetProps<ClosingSheetName>) {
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
      onClose={onClose}
    />
  );
}

/** The open sheet of the request detail. */
export function RequestSheets({ sheetName, ...props }: RequestSheetProps<RequestSheetName>) {
  if (sheetName === "external") return <ExternalHandlingSheet {...props} />;
  return <ClosingSheet sheetName={sheetName} {...props} />;
}
