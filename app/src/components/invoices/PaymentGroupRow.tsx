import type { PaymentGroup } from "@commonkeep/domain/invoices/summarizePayments";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme/scales";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { formatCents } from "./invoiceFormatters";

interface PaymentGroupRowProps {
  group: PaymentGroup;
  /** The total of all groups. */
  periodCents: number;
  currency: string;
}

/** What was paid in one month, for one property or to one provider, and its share of the period. */
export const PaymentGroupRow = memo(function PaymentGroupRow({
  group: { name, totalCents, invoiceCount },
  periodCents,
  currency,
}: PaymentGroupRowProps) {
  const { t } = useTranslation("invoices");
  const amount = formatCents(totalCents, currency);
  const countText = t("totals.invoiceCount", { count: invoiceCount });
  return (
    <Column accessible aria-label={`${name}, ${amount}, ${countText}`} gap="sm" style={styles.row}>
      <Row align="flex-start">
        <Column gap="none" fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="detail" color="textSecondary">
            {countText}
          </Text>
        </Column>
        <Text variant="bodyStrong">{amount}</Text>
      </Row>
      <ProgressBar fraction={totalCents / periodCents} />
    </Column>
  );
});

const styles = StyleSheet.create({ row: { paddingTop: spacing.md, paddingBottom: spacing.lg } });
