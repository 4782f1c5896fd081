import { getMonth, getPeriodRange } from "@commonkeep/domain/invoices/paymentPeriods";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { selectUnpaidTotal } from "../../api/invoices";
import { usePaymentSummary } from "../../hooks/invoices/usePaymentSummary";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { PressableCard } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { HeroAmount, HeroFootnote } from "./HeroAmount";
import { formatCents, formatMonth } from "./invoiceFormatters";
import { MonthlyChart } from "./MonthlyChart";
import { TotalsErrorCard } from "./TotalsErrorCard";

interface PaymentsSummaryCardProps {
  routeName?: "Payments" | "PaymentTotals";
  /** Adds what the organization owes now. */
  showsUnpaid?: boolean;
}

/** This month's payments above a chart of six months. Until the totals are known it shows no amount. */
export function PaymentsSummaryCard({
  routeName = "Payments",
  showsUnpaid,
}: PaymentsSummaryCardProps) {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const { id: orgId, currency } = useCommunity().organization;
  const today = useToday();
  const paid = usePaymentSummary(getPeriodRange("last6Months", today));
  const unpaid = useLiveDocument(showsUnpaid ? selectUnpaidTotal(orgId, currency) : null);

  const failedQueries = [paid, unpaid].filter(({ status }) => status === "error");
  if (failedQueries.length > 0)
    return <TotalsErrorCard onRetry={() => failedQueries.forEach(({ retry }) => retry())} />;

  const isReady = paid.status === "ready" && unpaid.status === "ready";
  const formatTotal = (cents = 0) => (isReady ? formatCents(cents, currency) : t("unknownAmount"));
  const label = t("payments.paidIn", { month: formatMonth(getMonth(today), "month") });
  const amount = formatTotal(paid.data.months.at(-1)?.totalCents);
  const footnote = showsUnpaid
    ? { label: t("payments.unpaid"), amount: formatTotal(unpaid.data?.totalCents) }
    : null;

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
      <MonthlyChart
        months={paid.data.months}
        highlightedMonth={getMonth(today)}
        isLoading={!isReady}
      />
      {footnote ? <HeroFootnote {...footnote} /> : null}
    </PressableCard>
  );
}
