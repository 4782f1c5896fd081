import { getMonth, getPeriodRange } from "@commonkeep/domain/invoices/paymentPeriods";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePaymentSummary } from "../../hooks/invoices/usePaymentSummary";
import { useCommunity } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { HeroAmount, HeroFootnote } from "./HeroAmount";
import { formatCents, formatMonth } from "./invoiceFormatters";
import { MonthlyChart } from "./MonthlyChart";

interface PaymentsSummaryCardProps {
  routeName?: "Payments" | "PaymentTotals";
  /** What the organization owes now; shown if given. */
  unpaidCents?: number;
}

/** This month's payments above a chart of six months. Until the totals are known it shows no amount. */
export function PaymentsSummaryCard({
  routeName = "Payments",
  unpaidCents,
}: PaymentsSummaryCardProps) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const { currency } = useCommunity().organization;
  const today = useToday();
  const { status, data: summary } = usePaymentSummary(getPeriodRange("last6Months", today));
  const label = t("payments.paidIn", { month: formatMonth(getMonth(today), "month") });
  const amount =
    status === "ready"
      ? formatCents(summary.months.at(-1)?.totalCents ?? 0, currency)
      : t("unknownAmount");
  const footnote =
    unpaidCents === undefined
      ? null
      : { label: t("payments.unpaid"), amount: formatCents(unpaidCents, currency) };

  return (
    <PressableCard
      variant="brand"
      label={[label, amount, footnote?.label, footnote?.amount].filter(Boolean).join(", ")}
      accessibilityHint={t(routeName === "Payments" ? "payments.openHint" : "totals.openHint")}
      onPress={() => navigation.navigate(routeName)}
    >
      <Row>
        <Column fill>
          <HeroAmount label={label} amount={amount} />
        </Column>
        <Icon name="chevron-forward" color="onBrandSurface" />
      </Row>
      <MonthlyChart months={summary.months} highlightedMonth={getMonth(today)} />
      {footnote ? <HeroFootnote {...footnote} /> : null}
    </PressableCard>
  );
}
