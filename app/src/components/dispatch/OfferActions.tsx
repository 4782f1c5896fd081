import type { Offer } from "@commonkeep/domain/dispatch/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorReason } from "../../api/errors";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useOperation } from "../../hooks/useOperation";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { showDialog, showToast } from "../../stores/overlayStore";
import { ActionRow } from "../ui/ActionRow";
import { ReasonSheet } from "../ui/ReasonSheet";
import { SubmitButton } from "../ui/SubmitButton";

const DECLINE_REASONS = ["booked", "far", "trade", "cap"] as const;

/** Accept and Decline, for an offer that can still be answered. */
export function OfferActions({ offer }: { offer: Offer }) {
  const { t } = useTranslation("dispatch");
  const navigation = useStackNavigation();
  const acceptOffer = useOperation("acceptOffer");
  const declineOffer = useOperation("declineOffer");
  const promptForPush = usePushPrompt();
  const [isDeclining, setIsDeclining] = useState(false);
  const suggestions = DECLINE_REASONS.filter((key) => key !== "cap" || offer.capAmount !== null);

  async function explainIneligibility() {
    const shouldOpenProfile = await showDialog({
      title: t("offer.ineligibleTitle"),
      message: t("offer.ineligibleMessage"),
      icon: "shield",
      tone: "warning",
      confirmLabel: t("offer.openProfile"),
    });
    if (shouldOpenProfile) navigation.navigate("ProviderProfile");
  }

  async function submitAcceptance() {
    try {
      const { jobId } = await acceptOffer({ offerId: offer.id });
      showToast(t("offer.accepted"));
      if (navigation.isFocused()) navigation.replace("JobDetail", { jobId });
      promptForPush();
    } catch (error) {
      if (getErrorReason(error) !== "provider_ineligible") throw error;
      await explainIneligibility();
    }
  }

  async function submitDecline(reason: string) {
    await declineOffer({ offerId: offer.id, reason });
    showToast(t("offer.declined"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ActionRow>
      <SubmitButton
        label={t("offer.decline")}
        variant="secondary"
        onPress={() => setIsDeclining(true)}
      />
      <SubmitButton label={t("offer.accept")} fill onPress={submitAcceptance} />
      {isDeclining ? (
        <ReasonSheet
          isOptional
          title={t("offer.declineTitle")}
          subtitle={t("offer.declineSubtitle")}
          confirmLabel={t("offer.declineConfirm")}
          suggestions={suggestions.map((key) => t(`offer.declineReasons.${key}`))}
          onSubmit={submitDecline}
          onClose={() => setIsDeclining(false)}
        />
      ) : null}
    </ActionRow>
  );
}
