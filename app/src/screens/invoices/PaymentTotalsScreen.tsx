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
import { usePeriodSelection } from "../../hooks/invoices/usePeriodSelection";
import { useCommunity } from "../../hooks/useSession";

const GROUPINGS = ["months", "properties", "providers"] as const;
type Grouping = (typeof GROUPINGS)[number];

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
  const { periods, period, selectPeriod, selectMonth } = usePeriodSelection(
    createdAt.getFullYear(),
  );
  const [grouping, setGrouping] = useState<Grouping>("months");
  const result = usePaymentSummary(period.range);
  const summary = result.data;
  const isReady = result.status === "ready";

  function openMonth(month: string) {
    selectMonth(month);
    setGrouping("properties");
  }

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t("totals.title")}
          subtitle={name}
          actions={<ExportButton initialRange={period.range} />}
        />
      }
    >
      <QueryList
        grouped
        query={{ ...result, data: listGroups(summary, grouping), hasMore: false, loadMore() {} }}
        renderItem={(group) => (
          <PaymentGroupRow
            group={group}
            periodCents={summary.totalCents}
            currency={currency}
            onOpenMonth={grouping === "months" ? openMonth : undefined}
          />
        )}
        header={
          <>
            <SelectField
              label={t("totals.period")}
              placeholder={t("totals.period")}
              options={periods.map(({ label }) => ({ value: label, label }))}
              value={period.label}
              onChange={selectPeriod}
            />
            {result.status === "error" ? null : (
              <Card variant="brand">
                <HeroAmount
                  label={t("totals.paid")}
                  amount={isReady ? formatCents(summary.totalCents, currency) : t("unknownAmount")}
                />
                {summary.months.length > 1 ? (
                  <MonthlyChart months={summary.months} isLoading={!isReady} />
                ) : null}
              </Card>
            )}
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
