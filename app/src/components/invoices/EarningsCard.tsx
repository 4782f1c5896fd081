import { DEFAULT_CURRENCY } from "@commonkeep/domain/common/money";
import { UNPAID_PERIOD } from "@commonkeep/domain/invoices/documents";
import { getMonth } from "@commonkeep/domain/invoices/paymentPeriods";
import { useTranslation } from "react-i18next";
import { selectProviderTotals } from "../../api/invoices";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { Card } from "../ui/Card";
import { HeroAmount, HeroFootnote } from "./HeroAmount";
import { formatCents, formatMonth } from "./invoiceFormatters";
import { TotalsErrorCard } from "./TotalsErrorCard";

/** What the signed-in provider was paid this month and is still owed. */
export function EarningsCard() {
  const { t } = useTranslation("invoices");
  const { uid } = useSession();
  const month = getMonth(useToday());
  const totals = useLiveQuery(selectProviderTotals(uid, month));

  /** Organizations may pay in different currencies, which are never added up. */
  function formatPeriodTotal(period: string): string {
    if (totals.status !== "ready") return t("unknownAmount");
    const amounts = totals.data
      .filter((total) => total.period === period && total.totalCents > 0)
      .map(({ totalCents, currency }) => formatCents(totalCents, currency));
    return amounts.join(" + ") || formatCents(0, totals.data[0]?.currency ?? DEFAULT_CURRENCY);
  }

  if (totals.status === "error") return <TotalsErrorCard onRetry={totals.retry} />;
  return (
    <Card variant="brand">
      <HeroAmount
        label={t("list.paidIn", { month: formatMonth(month, "month") })}
        amount={formatPeriodTotal(month)}
      />
      <HeroFootnote label={t("list.waiting")} amount={formatPeriodTotal(UNPAID_PERIOD)} />
    </Card>
  );
}
