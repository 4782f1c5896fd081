import { getCalendarRange, getPeriodRange } from "@commonkeep/domain/invoices/paymentPeriods";
import type { PaymentSummary } from "@commonkeep/domain/invoices/summarizePayments";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ExportButton } from "../../components/invoices/ExportButton";
import { HeroAmount } from "../../components/invoices/HeroAmount";
import { formatCents, formatMonth } from "../../components/invoices/invoiceFormatters";
import { MonthlyChart } from "../../components/invoices/MonthlyChart";
import { PaymentGroupRow } from "../../components/invoices/PaymentGroupRow";
import { Card } from "../../components/ui/Card";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { SelectField } from "../../components/ui/SelectField";
import { usePaymentSummary } from "../../hooks/invoices/usePaymentSummary";
import { useToday } from "../../hooks/invoices/useToday";
import { useCommunity } from "../../hooks/useSession";

const GROUPINGS = ["months", "properties", "providers"] as const;
type Grouping = (typeof GROUPINGS)[number];

const RELATIVE_PERIODS = ["last12Months", "thisMonth", "lastMonth"] as const;

/** Returns the relative periods, then each calendar year back to `firstYear`, and at least two. */
function usePeriodOptions(firstYear: number) {
  const { t } = useTranslation("invoices");
  const today = useToday();
  const currentYear = Number(today.slice(0, "yyyy".length));
  const years = Array.from({ length: Math.max(2, currentYear - firstYear + 1) }, (_, index) =>
    String(currentYear - index),
  );
  const periods = [
    ...RELATIVE_PERIODS.map((name) => ({
      value: name,
      label: t(`periods.${name}`),
      range: getPeriodRange(name, today),
    })),
    ...years.map((year) => ({
      value: year,
      label: year,
      range: getCalendarRange(`${year}-01-01`, "year"),
    })),
  ];
  return { periods, defaultRange: getPeriodRange("last12Months", today) };
}

function listGroups(summary: PaymentSummary, grouping: Grouping) {
  if (grouping !== "months") return summary[grouping];
  return summary.months
    .filter(({ invoiceCount }) => invoiceCount > 0)
    .map((month) => ({ ...month, name: formatMonth(month.id, "monthYear") }))
    .reverse();
}

export function PaymentTotalsScreen() {
  const { t } = useTranslation("invoices");
  const { name, currency, createdAt } = useCommunity().organization;
  const { periods, defaultRange } = usePeriodOptions(createdAt.getFullYear());
  const [period, setPeriod] = useState("last12Months");
  const [grouping, setGrouping] = useState<Grouping>("months");
  const range = periods.find(({ value }) => value === period)?.range ?? defaultRange;
  const result = usePaymentSummary(range);
  const summary = result.data;
  const isReady = result.status === "ready";

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t("totals.title")}
          subtitle={name}
          actions={<ExportButton initialRange={range} />}
        />
      }
    >
      <QueryList
        grouped
        query={{ ...result, data: listGroups(summary, grouping), hasMore: false, loadMore() {} }}
        renderItem={(group) => (
          <PaymentGroupRow group={group} periodCents={summary.totalCents} currency={currency} />
        )}
        header={
          <>
            <SelectField
              label={t("totals.period")}
              placeholder={t("totals.period")}
              options={periods}
              value={period}
              onChange={setPeriod}
            />
            <Card variant="brand">
              <HeroAmount
                label={t("totals.paid")}
                amount={isReady ? formatCents(summary.totalCents, currency) : t("unknownAmount")}
              />
              {summary.months.length > 1 ? <MonthlyChart months={summary.months} /> : null}
            </Card>
            <SegmentedControl<Grouping>
              options={GROUPINGS.map((value) => ({ value, label: t(`totals.groupings.${value}`) }))}
              value={grouping}
              onChange={setGrouping}
            />
          </>
        }
        empty={{
          compact: true,
          icon: "bar-chart-outline",
          title: t("totals.emptyTitle"),
          message: t("totals.emptyMessage"),
        }}
      />
    </Screen>
  );
}
