import type { Invoice, InvoiceLine } from "@commonkeep/domain/invoices/documents";
import { formatInvoiceNumber } from "@commonkeep/domain/invoices/invoiceFields";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import type { InvoiceDraft } from "../../hooks/invoices/useInvoiceDraft";
import { useInvoiceForm } from "../../hooks/invoices/useInvoiceForm";
import { joinDetails } from "../../i18n/formatters";
import { JobChatButton } from "../messages/JobChatButton";
import { PhotoAttachments } from "../photos/PhotoAttachments";
import { Card } from "../ui/Card";
import { StackHeader } from "../ui/Headers";
import { Row } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { FormTextField } from "../ui/TextField";
import { AddLineChips } from "./AddLineChips";
import { CloseWithoutPaymentButton } from "./CloseWithoutPaymentButton";
import { EditorCapNotice, EditorFooter, EditorTotalsCard } from "./EditorTotals";
import { InvoiceStatusNotice } from "./InvoiceStatusNotice";
import { LineEditor } from "./LineEditor";
import { NUMBER_INPUT_PROPS } from "./numberInput";

interface InvoiceEditorProps {
  job: Job;
  /** The invoice that is being revised. */
  disputedInvoice: Invoice | undefined;
  recentLines: readonly InvoiceLine[];
  /** Read on the first render only. */
  initialDraft: InvoiceDraft;
  isDraftRestored: boolean;
  saveDraft(draft: InvoiceDraft): void;
}

export function InvoiceEditor({
  job,
  disputedInvoice,
  recentLines,
  initialDraft,
  isDraftRestored,
  saveDraft,
}: InvoiceEditorProps) {
  const { t } = useTranslation("invoices");
  const form = useInvoiceForm(job.id, initialDraft, saveDraft);
  const { control, lines } = form;
  const isAwaitingConfirmation = job.status === "completed";
  const title = disputedInvoice
    ? t("editor.reviseTitle", { number: formatInvoiceNumber(disputedInvoice.invoiceNumber) })
    : t("editor.title");

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={joinDetails(
            (isDraftRestored || form.isEdited) && t("editor.draftSaved"),
            job.title,
          )}
          actions={<JobChatButton job={job} />}
        />
      }
      footer={<EditorFooter form={form} job={job} disputedInvoice={disputedInvoice} />}
    >
      {disputedInvoice ? <InvoiceStatusNotice invoice={disputedInvoice} side="provider" /> : null}
      {isAwaitingConfirmation ? (
        <Notice
          tone="info"
          title={t("editor.awaitingConfirmation.title")}
          message={t("editor.awaitingConfirmation.message")}
        />
      ) : null}
      {lines.fields.map(({ id }, index) => (
        <LineEditor
          key={id}
          control={control}
          schemas={form.numberSchemas}
          index={index}
          currency={job.currency}
          onRemove={lines.fields.length > 1 ? lines.remove : undefined}
        />
      ))}
      <AddLineChips form={form} recentLines={recentLines} />
      <EditorCapNotice form={form} job={job} />
      <Card gap="lg">
        <Row>
          <Text aria-hidden variant="bodyStrong" fill>
            {t("editor.taxRate")}
          </Text>
          <FormTextField
            {...NUMBER_INPUT_PROPS}
            fill
            hideLabel
            control={control}
            name="taxPercent"
            label={t("editor.taxRate")}
            placeholder="0"
            selectTextOnFocus
            trailing={<Text color="textSecondary">%</Text>}
          />
        </Row>
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={t("notes")}
          placeholder={t("editor.notesPlaceholder")}
        />
        <PhotoAttachments attachments={form.receipts} label={t("receipts")} />
      </Card>
      <EditorTotalsCard form={form} job={job} disputedInvoice={disputedInvoice} />
      {isAwaitingConfirmation ? null : <CloseWithoutPaymentButton jobId={job.id} side="provider" />}
    </Screen>
  );
}
