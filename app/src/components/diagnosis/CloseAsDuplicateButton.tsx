import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { getRequestTitle } from "@commonkeep/domain/requests/requestFields";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { showDialog, showToast } from "../../stores/overlayStore";
import { formatRequestNumber } from "../requests/requestLabels";
import { SubmitButton } from "../ui/SubmitButton";

interface CloseAsDuplicateButtonProps {
  /** The request to close. */
  request: MaintenanceRequest;
  original: MaintenanceRequest;
}

export function CloseAsDuplicateButton({ request, original }: CloseAsDuplicateButtonProps) {
  const { t } = useTranslation("diagnosis");
  const closeRequest = useOperation("closeRequest");
  const originalName = formatRequestNumber(original) ?? getRequestTitle(original);

  async function closeAsDuplicate() {
    const isConfirmed = await showDialog({
      title: t("related.confirmTitle"),
      message: t("related.confirmMessage", { original: originalName }),
      icon: "copy",
      tone: "info",
      confirmLabel: t("related.closeAsDuplicate"),
    });
    if (!isConfirmed) return;
    // The resident reads the reason, so it quotes nothing of a neighbor's request.
    await closeRequest({
      requestId: request.id,
      duplicateOfId: original.id,
      reason: t("related.reason"),
    });
    showToast(t("related.closed"));
  }

  return (
    <SubmitButton
      compact
      variant="secondary"
      label={t("related.closeAsDuplicateOf", { original: originalName })}
      onPress={closeAsDuplicate}
    />
  );
}
