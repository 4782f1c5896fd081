import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  selectFundingAccount,
  selectOrganizationInvoices,
  type PaymentFilter,
} from "../../api/invoices";
import { ExportButton } from "../../components/invoices/ExportButton";
import { FundingAccountCard } from "../../components/invoices/FundingAccountCard";
import { InvoiceRow } from "../../components/invoices/InvoiceRow";
import { PaymentsSummaryCard } from "../../components/invoices/PaymentsSummaryCard";
import { StackHeader } from "../../components/ui/Headers";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useCount } from "../../hooks/useCount";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery";
import { useCommunity } from "../../hooks/useSession";

const FILTERS: PaymentFilter[] = ["waiting", "failed", "paid"];

function renderInvoice(invoice: Invoice) {
  return <InvoiceRow invoice={invoice} side="manager" />;
}

export function PaymentsScreen() {
  const { t } = useTranslation("invoices");
  const { orgId, organization } = useCommunity();
  const [filter, setFilter] = useState<PaymentFilter>("waiting");
  const invoices = useLiveQuery(selectOrganizationInvoices(orgId, filter));
  const funding = useLiveDocument(selectFundingAccount(orgId));
  const counts: Partial<Record<PaymentFilter, number>> = {
    waiting: useCount(selectOrganizationInvoices(orgId, "waiting"), invoices.data),
    failed: useCount(selectOrganizationInvoices(orgId, "failed"), invoices.data),
  };
  const options = FILTERS.map((value) => {
    const [label, count] = [t(`payments.filters.${value}`), counts[value]];
    return { value, label: count ? t("payments.filterWithCount", { label, count }) : label };
  });

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t("payments.title")}
          subtitle={organization.name}
          actions={<ExportButton />}
        />
      }
    >
      <QueryList
        grouped
        query={invoices}
        renderItem={renderInvoice}
        header={
          <>
            <PaymentsSummaryCard routeName="PaymentTotals" showsUnpaid />
            {funding.status === "ready" ? (
              <FundingAccountCard orgId={orgId} account={funding.data} />
            ) : null}
            <SegmentedControl<PaymentFilter>
              options={options}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={{
          compact: true,
          icon: filter === "paid" ? "receipt-outline" : "checkmark-done-outline",
          title: t(`payments.empty.${filter}.title`),
          message: t(`payments.empty.${filter}.message`),
        }}
      />
    </Screen>
  );
}
