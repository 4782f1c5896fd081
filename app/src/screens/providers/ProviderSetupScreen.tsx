import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PayoutAccountCard } from "../../components/invoices/PayoutAccountCard";
import { ProfileSectionFields } from "../../components/providers/ProfileSectionFields";
import { ProfileSummary } from "../../components/providers/ProfileSummary";
import { AccountButton } from "../../components/ui/AccountButton";
import { Button } from "../../components/ui/Button";
import { StackHeader } from "../../components/ui/Headers";
import { Column } from "../../components/ui/Layout";
import { StepProgress } from "../../components/ui/ProgressBar";
import { Screen } from "../../components/ui/Screen";
import { Skeleton } from "../../components/ui/Skeleton";
import { SubmitButton } from "../../components/ui/SubmitButton";
import { Text } from "../../components/ui/Text";
import {
  SETUP_STEPS,
  setupDraftSchema,
  useProviderSetup,
  type SetupDraftStore,
} from "../../hooks/providers/useProviderSetup";
import { useDraft } from "../../hooks/useDraft";
import { useSession } from "../../hooks/useSession";
import { spacing } from "../../theme/scales";

function SetupSteps({ draftStore }: { draftStore: SetupDraftStore }) {
  const { t } = useTranslation("providers");
  const { providerProfile } = useSession();
  const { form, step, stepIndex, setStep, goForward, goBack } = useProviderSetup(draftStore);
  const [isLocated, setIsLocated] = useState(false);
  const stepCount = SETUP_STEPS.length;

  function renderFooter() {
    if (step === "payout") return null;
    if (step === "credentials")
      return <SubmitButton label={t("setup.saveAndContinue")} onPress={goForward} />;
    return (
      <Button
        label={t("setup.continue")}
        disabled={step === "serviceArea" && !isLocated}
        onPress={goForward}
      />
    );
  }

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      header={
        <StackHeader
          title={t("setup.title")}
          subtitle={t("setup.step", { number: stepIndex + 1, count: stepCount })}
          onBack={goBack}
          actions={<AccountButton />}
        />
      }
      footer={renderFooter()}
    >
      <StepProgress completedCount={stepIndex + 1} stepCount={stepCount} />
      <Column gap="xs" style={styles.introduction}>
        <Text role="heading" variant="title">
          {t(`sections.${step}.heading`)}
        </Text>
        <Text color="textSecondary">{t(`sections.${step}.message`)}</Text>
      </Column>
      {step === "payout" ? (
        <>
          <PayoutAccountCard />
          {providerProfile ? <ProfileSummary profile={providerProfile} onEdit={setStep} /> : null}
        </>
      ) : (
        <ProfileSectionFields section={step} form={form} onLocatedChange={setIsLocated} />
      )}
    </Screen>
  );
}

export function ProviderSetupScreen() {
  const { isLoaded, ...draftStore } = useDraft("providerSetup", setupDraftSchema);
  if (isLoaded) return <SetupSteps draftStore={draftStore} />;
  return (
    <Screen>
      <Skeleton shape="form" />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { marginVertical: spacing.xs } });
