import {
  createInvoiceFormSchema,
  createNumberSchemas,
  isBlankLine,
  type InvoiceFormOutput,
  type InvoiceFormValues,
} from "@commonkeep/domain/invoices/invoiceForm";
import { getTotalError } from "@commonkeep/domain/invoices/schemas";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppError } from "../../api/errors";
import { showToast } from "../../stores/overlayStore";
import { usePushPrompt } from "../notifications/usePushPrompt";
import { usePhotoAttachments } from "../photos/usePhotoAttachments";
import { useOperation } from "../useOperation";
import { useSchemaForm } from "../useSchemaForm";
import { useNumberSeparators } from "./useAmountParser";
import type { InvoiceDraft } from "./useInvoiceDraft";

export type InvoiceFormControl = Control<InvoiceFormValues, unknown, InvoiceFormOutput>;

/** The editor's state. Every change is passed to `saveDraft`. */
export function useInvoiceForm(
  jobId: string,
  initialDraft: InvoiceDraft,
  saveDraft: (draft: InvoiceDraft) => void,
) {
  const { t } = useTranslation("invoices");
  const separators = useNumberSeparators();
  const numberSchemas = useMemo(() => createNumberSchemas(separators), [separators]);
  const schema = useMemo(() => createInvoiceFormSchema(numberSchemas), [numberSchemas]);
  const { control, getValues, handleSubmit, subscribe } = useSchemaForm(
    schema,
    initialDraft.values,
  );
  const lines = useFieldArray({ control, name: "lines" });
  const submitInvoice = useOperation("submitInvoice");
  const promptForPush = usePushPrompt();
  const [operationId] = useState(randomUUID);
  const [isEdited, setIsEdited] = useState(false);

  function storeDraft(receiptPhotoKeys: string[]) {
    saveDraft({ revision: initialDraft.revision, values: getValues(), receiptPhotoKeys });
    setIsEdited(true);
  }

  const receipts = usePhotoAttachments({
    initialKeys: initialDraft.receiptPhotoKeys,
    onKeysChange: storeDraft,
  });
  const handleValuesChange = useEffectEvent(() => storeDraft(receipts.photoKeys));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Without a name, the event is the form's own initialization or validation.
        callback: ({ name }: { name?: string; values: unknown }) => name && handleValuesChange(),
      }),
    [subscribe],
  );

  async function sendInvoice(content: InvoiceFormOutput) {
    const totalError = getTotalError(content);
    if (totalError) throw new AppError(totalError, "The invoice's total is out of range");
    const receiptPhotoKeys = await receipts.waitForUploads();
    await submitInvoice({ jobId, ...content, receiptPhotoKeys, operationId });
    showToast(t("editor.sent"));
    promptForPush();
  }

  /** A line that was added and never filled in is dropped, unless it is the only one. */
  function submitForm(): Promise<void> {
    const values = getValues("lines");
    const blankIndexes = values.flatMap((line, index) => (isBlankLine(line) ? [index] : []));
    if (blankIndexes.length > 0 && blankIndexes.length < values.length) lines.remove(blankIndexes);
    return handleSubmit(sendInvoice, () => showToast(t("editor.checkFields"), "danger"))();
  }

  return { control, lines, numberSchemas, receipts, isEdited, submitForm };
}

export type InvoiceFormState = ReturnType<typeof useInvoiceForm>;
