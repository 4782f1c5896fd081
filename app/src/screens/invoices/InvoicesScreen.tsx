import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectProviderInvoices, type ProviderInvoiceFilter } from "../../api/invoices";
import { EarningsCard } from "../../components/invoices/EarningsCard";
import { InvoiceRow } from "../../components/invoices/InvoiceRow";
import { JobsToInvoice } from "../../components/invoices/JobsToInvoice";
import { PayoutAccountCard } from "../../components/invoices/PayoutAccountCard";
import { ProviderTabHeader } from "../../components/providers/ProviderTabHeader";
import { QueryList } from "../../components/ui/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useOpenTab } from "../../navigation/useStackNavigation";

const FILTERS: ProviderInvoiceFilter[] = ["all", "open", "paid"];

function renderInvoice(invoice: Invoice) {
  return <InvoiceRow invoice={invoice} side="provider" />;
}

export function InvoicesScreen() {
  const { t } = useTranslation("invoices");
  const { uid, providerProfile } = useSession();
  const openTab = useOpenTab();
  const [filter, setFilter] = useState<ProviderInvoiceFilter>("all");
  const invoices = useLiveQuery(selectProviderInvoices(uid, filter));

  return (
    <Screen scroll={false} header={<ProviderTabHeader title={t("list.title")} />}>
      <QueryList
        grouped
        query={invoices}
        renderItem={renderInvoice}
        header={
          <>
            <EarningsCard />
            {providerProfile?.payoutReady ? null : <PayoutAccountCard />}
            <JobsToInvoice />
            <SegmentedControl<ProviderInvoiceFilter>
              options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={{
          compact: true,
          icon: "receipt-outline",
          title: t(`list.empty.${filter}.title`),
          message: t(`list.empty.${filter}.message`),
          action: { label: t("list.seeJobs"), onPress: () => openTab("Jobs") },
        }}
      />
    </Screen>
  );
}
