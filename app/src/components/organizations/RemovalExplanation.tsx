import type { Removal } from "@commonkeep/domain/accounts/documents";
import { useTranslation } from "react-i18next";
import { formatInstant } from "../../i18n/formatters";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { OnboardingHeader } from "./OnboardingHeader";

/** The whole screen that a person sees after their last membership has ended. */
export function RemovalExplanation({ removal, onJoin }: { removal: Removal; onJoin(): void }) {
  const { t } = useTranslation("organizations");
  const date = formatInstant(removal.removedAt, "full");
  return (
    <Screen
      header={<OnboardingHeader title={t("join.removedHeader")} />}
      footer={<Button label={t("join.enterCode")} onPress={onJoin} />}
    >
      <EmptyState
        tone="neutral"
        icon="home-outline"
        title={t("join.removedTitle", { name: removal.orgName })}
        message={t(removal.isVoluntary ? "join.leftMessage" : "join.removedMessage", { date })}
      />
    </Screen>
  );
}
