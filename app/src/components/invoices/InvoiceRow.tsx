import { formatMoney } from "@commonkeep/domain/common/money";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { formatInvoiceNumber } from "@commonkeep/domain/invoices/invoiceFields";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { formatInstant, joinDetails } from "../../i18n/formatters";
import { spacing } from "../../theme/scales";
import { useFillStyle } from "../ui/ActionRow";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { getDisplayStatus, InvoiceStatusChip } from "./InvoiceStatusChip";

interface InvoiceRowProps {
  invoice: Invoice;
  side: JobSide;
}

export const InvoiceRow = memo(function InvoiceRow({ invoice, side }: InvoiceRowProps) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const fillStyle = useFillStyle();
  const amount = formatMoney(invoice.total, invoice.currency);
  const date = formatInstant(invoice.paidAt ?? invoice.createdAt, "monthDay", invoice.timeZone);
  const details =
    side === "provider"
      ? joinDetails(formatInvoiceNumber(invoice.invoiceNumber), invoice.orgName)
      : joinDetails(date, invoice.businessName);
  const status = t(`statuses.${side}.${getDisplayStatus(invoice)}`);

  return (
    <Touchable
      label={[invoice.title, details, amount, status].join(", ")}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
      style={styles.row}
    >
      <Column gap="xs">
        <Row gap="sm" align="flex-start" wrap={isTextLarge}>
          <Text variant="bodyStrong" numberOfLines={2} style={fillStyle}>
            {invoice.title}
          </Text>
          <Text variant="bodyStrong" color={invoice.voidedAt ? "textSecondary" : "text"}>
            {amount}
          </Text>
        </Row>
        <Row gap="sm" wrap={isTextLarge}>
          <Text variant="detail" color="textSecondary" numberOfLines={2} style={fillStyle}>
            {details}
          </Text>
          <InvoiceStatusChip invoice={invoice} side={side} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
