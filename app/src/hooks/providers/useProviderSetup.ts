import { useEffect, useState } from "react";
import { z } from "zod";
import { useOperation } from "../useOperation";
import { useSession } from "../useSession";
import {
  PROFILE_SECTION_FIELDS,
  providerFormValuesSchema,
  useProviderForm,
} from "./useProviderForm";

export const SETUP_STEPS = ["business", "serviceArea", "credentials", "payout"] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

export const setupDraftSchema = z.object({
  step: z.enum(SETUP_STEPS),
  values: providerFormValuesSchema,
});
type SetupDraft = z.output<typeof setupDraftSchema>;

export interface SetupDraftStore {
  initialDraft: SetupDraft | undefined;
  saveDraft(draft: SetupDraft): void;
  clearDraft(): unknown;
}

/** The state of the stepped setup. It resumes from the draft, or at the payout step once the profile is saved. */
export function useProviderSetup({ initialDraft, saveDraft, clearDraft }: SetupDraftStore) {
  const { providerProfile } = useSession();
  const saveProviderProfile = useOperation("saveProviderProfile");
  const form = useProviderForm(initialDraft?.values ?? providerProfile);
  const [step, setStep] = useState<SetupStep>(
    initialDraft?.step ?? (providerProfile ? "payout" : "business"),
  );
  const stepIndex = SETUP_STEPS.indexOf(step);
  const previousStep = SETUP_STEPS[stepIndex - 1];
  const { getValues, subscribe } = form;

  useEffect(() => {
    if (step === "payout") {
      void clearDraft();
      return undefined;
    }
    const saveValues = () => saveDraft({ step, values: getValues() });
    saveValues();
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [step, getValues, subscribe, saveDraft, clearDraft]);

  const saveProfile = form.handleSubmit(async (values) => {
    await saveProviderProfile(values);
    setStep("payout");
  });

  async function goForward() {
    if (step === "credentials") return saveProfile();
    if (
      step !== "payout" &&
      (await form.trigger(PROFILE_SECTION_FIELDS[step], { shouldFocus: true }))
    ) {
      setStep(SETUP_STEPS[stepIndex + 1] ?? step);
    }
  }

  return {
    form,
    step,
    stepIndex,
    setStep,
    goForward,
    goBack: previousStep && (() => setStep(previousStep)),
  };
}
