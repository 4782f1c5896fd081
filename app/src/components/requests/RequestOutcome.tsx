import { getRequestStage } from "@commonkeep/domain/requests/requestStage";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import type { RequestViewProps } from "./RequestChips";

/** How a request ended, and why. Renders nothing while it is open, or if its job tells the outcome. */
export function RequestOutcome({ request, audience }: Omit<RequestViewProps, "now">) {
  const { t } = useTranslation("requests");
  const navigation = useStackNavigation();
  const { duplicateOfId, closeReason, rejectReason, closedAsFixed } = request;
  const stage = getRequestStage(request);
  const originalLink =
    duplicateOfId && audience === "manager" ? (
      <Row>
        <Button
          variant="link"
          label={t("detail.openOriginal")}
          onPress={() => navigation.push("RequestDetail", { requestId: duplicateOfId })}
        />
      </Row>
    ) : null;

  if (closedAsFixed) {
    const message = duplicateOfId ? t("outcomes.duplicateFixedMessage") : closeReason;
    return (
      <Notice tone="primary" title={t("outcomes.fixed")} message={message}>
        {originalLink}
      </Notice>
    );
  }
  if (stage === "duplicate") {
    const messageKey = audience === "manager" ? "duplicateManagerMessage" : "duplicateMessage";
    return (
      <Notice tone="info" title={t("outcomes.duplicate")} message={t(`outcomes.${messageKey}`)}>
        {originalLink}
      </Notice>
    );
  }
  if (stage === "rejected")
    return <Notice tone="warning" title={t("outcomes.rejected")} message={rejectReason} />;
  if (stage === "closed")
    return <Notice tone="neutral" title={t("outcomes.closed")} message={closeReason} />;
  return null;
}
