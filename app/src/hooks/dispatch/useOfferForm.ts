import { MAX_MANAGER_NOTE_LENGTH } from "@commonkeep/domain/dispatch/operations";
import { createOptionalTextSchema } from "@commonkeep/domain/common/schemas";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getErrorReason } from "../../api/errors";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { showToast } from "../../stores/overlayStore";
import { usePushPrompt } from "../notifications/usePushPrompt";
import { useDiscardGuard } from "../useDiscardGuard";
import { useOperation } from "../useOperation";
import { useSchemaForm } from "../useSchemaForm";
import { useCapSchema } from "./useCapSchema";

interface OfferFormOptions {
  requestId: string;
  providerIds: string[];
  /** Called when the server finds that a selected provider no longer qualifies. */
  onRankingStale(): void;
}

/** The cap and the note of a round of offers, and the action that sends it. */
export function useOfferForm({ requestId, providerIds, onRankingStale }: OfferFormOptions) {
  const { t } = useTranslation("dispatch");
  const navigation = useStackNavigation();
  const sendOffers = useOperation("sendOffers");
  const promptForPush = usePushPrompt();
  const [operationId] = useState(randomUUID);
  const formSchema = z.object({
    capAmount: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(useCapSchema().nullable()),
    note: createOptionalTextSchema(MAX_MANAGER_NOTE_LENGTH),
  });
  const { control, getValues, handleSubmit, formState } = useSchemaForm(formSchema, {
    capAmount: "",
    note: "",
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const submitOffers = handleSubmit(async (terms) => {
    try {
      await sendOffers({ requestId, providerIds, operationId, ...terms });
    } catch (error) {
      if (getErrorReason(error) === "provider_ineligible") onRankingStale();
      throw error;
    }
    allowLeaving();
    showToast(t("match.sent", { count: providerIds.length }));
    if (navigation.isFocused()) navigation.popTo("RequestDetail", { requestId });
    promptForPush();
  });

  return { control, getValues, submitOffers, isSubmitting: formState.isSubmitting };
}

export type OfferForm = ReturnType<typeof useOfferForm>;
