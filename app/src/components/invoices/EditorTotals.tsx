import { formatMoney } from "@commonkeep/domain/common/money";
import { calculateOverrun } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { calculateFormTotals } from "@commonkeep/domain/invoices/invoiceForm";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { InvoiceFormState } from "../../hooks/invoices/useInvoiceForm";
import { spacing } from "../../theme/scales";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Notice } from "../ui/Notice";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { TotalsTable } from "./TotalsTable";

const MIN_HEIGHT_FOR_FULL_FOOTER = 640;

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

/** True where the full totals in the footer would leave too little room for the fields. */
function useIsScreenShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT_FOR_FULL_FOOTER;
}

interface EditorTotalsProps extends EditorPartProps {
  disputedInvoice: Invoice | undefined;
}

function LiveTotals({
  form,
  job: { currency },
  disputedInvoice,
  isCollapsed,
}: EditorTotalsProps & { isCollapsed?: boolean }) {
  const { t } = useTranslation("invoices");
  const totals = useLiveTotals(form);
  return (
    <Column gap="none" style={styles.totals}>
      <TotalsTable totals={totals} currency={currency} isCollapsed={isCollapsed} />
      {disputedInvoice && disputedInvoice.total !== totals.total && !isCollapsed ? (
        <Text variant="detail" color="textSecondary" align="right">
          {t("earlierTotal", { amount: formatMoney(disputedInvoice.total, currency) })}
        </Text>
      ) : null}
    </Column>
  );
}

/** The full totals inside the form, on a screen whose footer never shows them. */
export function EditorTotalsCard(props: EditorTotalsProps) {
  if (!useIsScreenShort()) return null;
  return (
    <Card>
      <LiveTotals {...props} />
    </Card>
  );
}

/** The live totals and Submit. Above the keyboard and on a short screen it shrinks to one row. */
export function EditorFooter(props: EditorTotalsProps) {
  const { t } = useTranslation("invoices");
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCollapsed = useIsScreenShort() || isKeyboardVisible;
  const isAwaitingConfirmation = props.job.status === "completed";
  const label = t(props.disputedInvoice ? "editor.resubmit" : "editor.submit");
  return (
    <Column style={isCollapsed && styles.collapsedFooter}>
      <LiveTotals {...props} isCollapsed={isCollapsed} />
      <SubmitButton
        compact={isCollapsed}
        label={isCollapsed ? t("editor.submitShort") : label}
        accessibleName={label}
        disabled={isAwaitingConfirmation}
        hint={isAwaitingConfirmation ? t("editor.awaitingConfirmation.message") : undefined}
        onPress={props.form.submitForm}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  collapsedFooter: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  totals: { flexGrow: 1, flexShrink: 1 },
});
