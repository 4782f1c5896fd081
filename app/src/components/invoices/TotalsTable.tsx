import { formatMoney, type Money } from "@commonkeep/domain/common/money";
import { convertToPercent } from "@commonkeep/domain/invoices/conversions";
import { useTranslation } from "react-i18next";
import { MAX_FONT_SCALE } from "../../theme/scales";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** The collapsed total shares its row with a button. */
const MAX_COLLAPSED_FONT_SCALE = 1.4;

interface TotalRowProps {
  label: string;
  amount: string;
  isEmphasized?: boolean;
  maxFontScale?: number;
}

function TotalRow({ label, amount, isEmphasized, maxFontScale = MAX_FONT_SCALE }: TotalRowProps) {
  const textProps = isEmphasized
    ? ({ variant: "heading" } as const)
    : ({ color: "textSecondary" } as const);
  return (
    <Row accessible aria-label={`${label}, ${amount}`} wrap justify="space-between" gap="xs">
      <Text {...textProps} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
      <Text {...textProps} maxFontSizeMultiplier={maxFontScale}>
        {amount}
      </Text>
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
      <TotalRow
        isEmphasized
        maxFontScale={isCollapsed ? MAX_COLLAPSED_FONT_SCALE : undefined}
        label={t("total")}
        amount={formatMoney(totals.total, currency)}
      />
    </Column>
  );
}
