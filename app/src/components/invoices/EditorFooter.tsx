import { formatMoney } from "@commonkeep/domain/common/money";
import { calculateOverrun } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { calculateFormTotals } from "@commonkeep/domain/invoices/invoiceForm";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { InvoiceFormState } from "../../hooks/invoices/useInvoiceForm";
import { Column } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { TotalsTable } from "./TotalsTable";

interface EditorPartProps {
  form: InvoiceFormState;
  job: Job;
}

function useLiveTotals({ control, numberSchemas }: InvoiceFormState) {
  const [lines, taxPercent] = useWatch({ control, name: ["lines", "taxPercent"] });
  return calculateFormTotals({ lines, taxPercent }, numberSchemas);
}

/** Renders nothing while the live total is within the job's cap. */
export function EditorCapNotice({ form, job: { capAmount, currency } }: EditorPartProps) {
  const { t } = useTranslation("invoices");
  const overrun = calculateOverrun(useLiveTotals(form).total, capAmount);
  if (!overrun || !capAmount) return null;
  const amounts = {
    overrun: formatMoney(overrun, currency),
    cap: formatMoney(capAmount, currency),
  };
  return (
    <Notice
      tone="warning"
      title={t("cap.over.provider", amounts)}
      message={t("cap.needsApproval")}
    />
  );
}

/** The live totals and Submit. Above the keyboard only the total remains, to leave room for the fields. */
export function EditorFooter({
  form,
  job,
  disputedInvoice,
}: EditorPartProps & { disputedInvoice: Invoice | undefined }) {
  const { t } = useTranslation("invoices");
  const totals = useLiveTotals(form);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return <TotalsTable isCollapsed totals={totals} currency={job.currency} />;

  const isAwaitingConfirmation = job.status === "completed";
  return (
    <>
      <Column gap="none">
        <TotalsTable totals={totals} currency={job.currency} />
        {disputedInvoice ? (
          <Text variant="detail" color="textSecondary" align="right">
            {t("earlierTotal", { amount: formatMoney(disputedInvoice.total, job.currency) })}
          </Text>
        ) : null}
      </Column>
      <SubmitButton
        label={t(disputedInvoice ? "editor.resubmit" : "editor.submit")}
        disabled={isAwaitingConfirmation}
        hint={isAwaitingConfirmation ? t("editor.awaitingConfirmation.message") : undefined}
        onPress={form.submitForm}
      />
    </>
  );
}
