import type { PaymentGroup } from "@commonkeep/domain/invoices/summarizePayments";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { spacing } from "../../theme/scales";
import { useFillStyle } from "../ui/ActionRow";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { formatCents } from "./invoiceFormatters";

interface PaymentGroupRowProps {
  group: PaymentGroup;
  /** The total of all groups. */
  periodCents: number;
  currency: string;
  /** Given if `group` is a month. */
  onOpenMonth?(month: string): void;
}

/** What was paid in one month, for one property or to one provider, and its share of the period. */
export function PaymentGroupRow({
  group: { id, name, totalCents, invoiceCount },
  periodCents,
  currency,
  onOpenMonth,
}: PaymentGroupRowProps) {
  const { t } = useTranslation("invoices");
  const isTextLarge = useIsTextLarge();
  const fillStyle = useFillStyle();
  const amount = formatCents(totalCents, currency);
  const countText = t("totals.invoiceCount", { count: invoiceCount });
  const label = `${name}, ${amount}, ${countText}`;
  const content = (
    <>
      <Row wrap={isTextLarge}>
        <Column gap="none" style={fillStyle}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="detail" color="textSecondary">
            {countText}
          </Text>
        </Column>
        <Row>
          <Text variant="bodyStrong">{amount}</Text>
          {onOpenMonth ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : null}
        </Row>
      </Row>
      <ProgressBar fraction={totalCents / periodCents} />
    </>
  );
  return onOpenMonth ? (
    <Touchable
      label={label}
      accessibilityHint={t("totals.monthHint")}
      onPress={() => onOpenMonth(id)}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
