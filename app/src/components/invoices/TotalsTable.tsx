import { formatMoney, type Money } from "@commonkeep/domain/common/money";
import { convertToPercent } from "@commonkeep/domain/invoices/conversions";
import { useTranslation } from "react-i18next";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface TotalRowProps {
  label: string;
  amount: string;
  isEmphasized?: boolean;
}

function TotalRow({ label, amount, isEmphasized }: TotalRowProps) {
  const textProps = isEmphasized
    ? ({ variant: "heading" } as const)
    : ({ color: "textSecondary" } as const);
  return (
    <Row accessible aria-label={`${label}, ${amount}`} wrap justify="space-between" gap="xs">
      <Text {...textProps}>{label}</Text>
      <Text {...textProps}>{amount}</Text>
    </Row>
  );
}

interface TotalsTableProps {
  totals: { subtotal: Money; taxRate: string; tax: Money; total: Money };
  currency: string;
  /** Shows the total alone. */
  isCollapsed?: boolean;
}

export function TotalsTable({ totals, currency, isCollapsed }: TotalsTableProps) {
  const { t } = useTranslation("invoices");
  return (
    <Column gap="xs">
      {isCollapsed ? null : (
        <>
          <TotalRow label={t("subtotal")} amount={formatMoney(totals.subtotal, currency)} />
          <TotalRow
            label={t("tax", { percent: convertToPercent(totals.taxRate) })}
            amount={formatMoney(totals.tax, currency)}
          />
        </>
      )}
      <TotalRow isEmphasized label={t("total")} amount={formatMoney(totals.total, currency)} />
    </Column>
  );
}
