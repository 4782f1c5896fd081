import { useTranslation } from "react-i18next";
import { useGatewayOnboarding } from "../../hooks/invoices/useGatewayOnboarding";
import { showToast } from "../../stores/overlayStore";
import { Card } from "../ui/Card";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

interface GatewayAccountCardProps {
  kind: "payout" | "funding";
  state: "missing" | "pending" | "ready";
  /** The gateway's name for the account. */
  accountName?: string | null;
  refreshAccount(): Promise<{ onboardingUrl?: string }>;
}

/** Sets up, finishes or refreshes an account at the payment gateway. */
export function GatewayAccountCard({
  kind,
  state,
  accountName,
  refreshAccount,
}: GatewayAccountCardProps) {
  const { t } = useTranslation("invoices");
  const startOnboarding = useGatewayOnboarding(refreshAccount);
  const isReady = state === "ready";

  async function handlePress() {
    const hasOpenedPage = await startOnboarding();
    if (!hasOpenedPage && state !== "missing") showToast(t("accounts.refreshed"));
  }

  return (
    <Card>
      <Row>
        <IconBox
          icon={isReady ? "checkmark-circle" : "card"}
          tone={isReady ? "primary" : "warning"}
        />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t(`accounts.${kind}.${state}.title`)}</Text>
          <Text variant="detail" color="textSecondary">
            {(isReady && accountName) || t(`accounts.${kind}.${state}.message`)}
          </Text>
        </Column>
        {isReady ? (
          <SubmitButton
            variant="link"
            label={t("accounts.manage")}
            accessibleName={t(`accounts.${kind}.ready.action`)}
            onPress={handlePress}
          />
        ) : null}
      </Row>
      {isReady ? null : (
        <SubmitButton compact label={t(`accounts.${kind}.${state}.action`)} onPress={handlePress} />
      )}
    </Card>
  );
}
