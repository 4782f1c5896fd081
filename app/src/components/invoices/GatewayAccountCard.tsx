import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useGatewayOnboarding } from "../../hooks/invoices/useGatewayOnboarding";
import { showToast } from "../../stores/overlayStore";
import { spacing } from "../../theme/scales";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SubmitButton } from "../ui/SubmitButton";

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
    <Card gap="xs" style={isReady ? styles.readyCard : styles.unreadyCard}>
      <ListRow
        icon={isReady ? "checkmark-circle" : "card"}
        tone={isReady ? "primary" : "warning"}
        title={t(`accounts.${kind}.${state}.title`)}
        subtitle={(isReady && accountName) || t(`accounts.${kind}.${state}.message`)}
        trailing={
          isReady ? (
            <SubmitButton
              variant="link"
              label={t("accounts.manage")}
              accessibleName={t(`accounts.${kind}.ready.action`)}
              onPress={handlePress}
            />
          ) : null
        }
      />
      {isReady ? null : (
        <SubmitButton compact label={t(`accounts.${kind}.${state}.action`)} onPress={handlePress} />
      )}
    </Card>
  );
}

// The row brings its own vertical padding.
const styles = StyleSheet.create({
  readyCard: { paddingVertical: spacing.xs },
  unreadyCard: { paddingTop: spacing.xs },
});
