import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { isHandledExternally } from "@commonkeep/domain/requests/requestFields";
import { getRequestState } from "@commonkeep/domain/requests/requestState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useOperation } from "../../hooks/useOperation";
import { showToast } from "../../stores/overlayStore";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import type { RequestSheetName } from "./RequestSheets";

interface ManagerRequestActionsProps {
  request: MaintenanceRequest;
  onOpenSheet(sheetName: RequestSheetName): void;
}

export function hasManagerActions(request: MaintenanceRequest): boolean {
  return getRequestState(request).pendingAction !== null || isHandledExternally(request);
}

function ReviewActions({ request, onOpenSheet }: ManagerRequestActionsProps) {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const approveRequest = useOperation("approveRequest");
  const promptForPush = usePushPrompt();
  const isTextLarge = useIsTextLarge();
  const requestId = request.id;
  const isClassified = request.status === "diagnosed";

  async function handleApproval() {
    await approveRequest({ requestId });
    showToast(t("detail.approved"));
    promptForPush();
  }

  return (
    <>
      {isClassified ? null : (
        <Text variant="detail" color="textSecondary" align="center">
          {t("detail.approveHint")}
        </Text>
      )}
      <ActionRow gap="sm">
        <SubmitButton
          variant="secondary"
          label={t("detail.reject")}
          onPress={() => onOpenSheet("reject")}
        />
        <SubmitButton
          fill
          label={t("detail.approve")}
          disabled={!isClassified}
          onPress={handleApproval}
        />
        <Button
          disabled
          fill={isTextLarge}
          label={t("detail.match")}
          hint={t("detail.matchHint")}
          onPress={() => navigation.navigate("Match", { requestId })}
        />
      </ActionRow>
    </>
  );
}

/** The footer of a manager's request detail: the step that the request is waiting for. */
export function ManagerRequestActions(props: ManagerRequestActionsProps) {
  const { t } = useTranslation("requests");
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { request, onOpenSheet } = props;
  const { pendingAction, job } = getRequestState(request);

  switch (pendingAction) {
    case "review":
      return <ReviewActions {...props} />;
    case "dispatch":
    case "redispatch":
      return (
        <ActionRow gap="sm">
          <SubmitButton
            fill={isTextLarge}
            variant="secondary"
            label={t("external.shortAction")}
            onPress={() => onOpenSheet("external")}
          />
          <SubmitButton
            fill
            label={t("detail.match")}
            onPress={() => navigation.navigate("Match", { requestId: request.id })}
          />
        </ActionRow>
      );
    case "approve_cap":
    case "confirm":
      return (
        <Button
          label={t(`detail.jobActions.${pendingAction}`)}
          onPress={() => job && navigation.navigate("JobDetail", { jobId: job.id })}
        />
      );
    case "pay":
      return (
        <Button
          label={t("detail.reviewInvoice")}
          onPress={() => job && navigation.navigate("InvoiceDetail", { invoiceId: job.id })}
        />
      );
    case null:
      return <SubmitButton label={t("markFixed.title")} onPress={() => onOpenSheet("markFixed")} />;
  }
}
