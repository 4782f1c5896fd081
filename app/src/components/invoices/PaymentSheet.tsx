import { formatMoney } from "@commonkeep/domain/common/money";
import { calculateOverrun } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { selectFundingAccount } from "../../api/invoices";
import { usePayInvoice } from "../../hooks/invoices/usePayInvoice";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { joinDetails } from "../../i18n/formatters";
import { Avatar } from "../ui/Avatar";
import { ListGroup, ListRow } from "../ui/ListRow";
import { QueryFallback } from "../ui/QueryView";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { CapNotice, type OverrunApproval } from "./CapNotice";
import { FundingAccountCard } from "./FundingAccountCard";

interface PaymentSheetProps {
  invoice: Invoice;
  overrunApproval: OverrunApproval;
  onClose(): void;
}

/** Confirms the amount, the payee and the funding account, then approves and pays. */
export function PaymentSheet({ invoice, overrunApproval, onClose }: PaymentSheetProps) {
  const { t } = useTranslation("invoices");
  const { orgId, status, total, capAmount } = invoice;
  const funding = useLiveDocument(selectFundingAccount(orgId));
  const payInvoice = usePayInvoice(invoice);
  const amount = formatMoney(total, invoice.currency);
  const isFundingReady = funding.data?.fundingReady === true;
  const lacksOverrunApproval =
    status === "submitted" && calculateOverrun(total, capAmount) !== null && !overrunApproval.value;
  const [showsOverrunSwitch] = useState(lacksOverrunApproval);

  async function confirmPayment() {
    await payInvoice(overrunApproval.value);
    onClose();
  }

  return (
    <Sheet
      title={t("pay.title", { amount })}
      subtitle={t("pay.subtitle")}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t("pay.confirm", { amount })}
          disabled={!isFundingReady || lacksOverrunApproval || status === "disputed"}
          onPress={confirmPayment}
        />
      }
    >
      {showsOverrunSwitch ? (
        <CapNotice invoice={invoice} side="manager" approval={overrunApproval} />
      ) : null}
      <ListGroup>
        <ListRow
          leading={<Avatar name={invoice.providerName} size={40} />}
          title={t("pay.to", { name: invoice.businessName })}
          subtitle={joinDetails(invoice.providerName, invoice.title)}
        />
        {isFundingReady ? (
          <ListRow
            icon="business"
            title={t("pay.from", { name: invoice.orgName })}
            subtitle={funding.data?.displayName ?? t("accounts.funding.ready.title")}
          />
        ) : null}
      </ListGroup>
      {funding.status === "ready" ? null : <QueryFallback compact query={funding} skeleton="row" />}
      {funding.status === "ready" && !isFundingReady ? (
        <FundingAccountCard orgId={orgId} account={funding.data} />
      ) : null}
    </Sheet>
  );
}
