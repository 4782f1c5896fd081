import type { Invoice } from "@commonkeep/domain/invoices/documents";
import type { JobSide } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { formatInstant } from "../../i18n/formatters";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { getDisplayStatus } from "./InvoiceStatusChip";

/** Says where the invoice stands and who acts next. Renders nothing for a first submission. */
export function InvoiceStatusNotice({ invoice, side }: { invoice: Invoice; side: JobSide }) {
  const { t } = useTranslation("invoices");
  const lastEntry = invoice.history.at(-1);
  const name = lastEntry?.actorName ?? "";
  const reason = lastEntry?.reason ?? undefined;

  switch (getDisplayStatus(invoice)) {
    case "submitted": {
      const dispute = invoice.history.filter(({ event }) => event === "disputed").at(-1);
      if (!dispute?.reason) return null;
      return (
        <Notice
          tone="info"
          title={t("notices.revised", { name: dispute.actorName })}
          message={dispute.reason}
        />
      );
    }
    case "approved":
      return (
        <Notice
          tone="info"
          title={t("notices.approved.title", { name })}
          message={t(`notices.approved.${side}`)}
        />
      );
    case "disputed":
      return (
        <Notice tone="danger" title={t("notices.disputed.title", { name })} message={reason}>
          {side === "manager" ? (
            <Text variant="label">
              {t("notices.disputed.waiting", { name: invoice.businessName })}
            </Text>
          ) : null}
        </Notice>
      );
    case "paying":
      return (
        <Notice
          tone="info"
          icon="time"
          title={t("notices.paying.title")}
          message={t(`notices.paying.${side}`)}
        />
      );
    case "failed": {
      const cause = invoice.failureCause ?? "declined";
      const providerCause = cause === "payout_account_unavailable" ? cause : "other";
      return (
        <Notice
          tone="danger"
          title={t("notices.failed.title")}
          message={
            side === "manager"
              ? t(`notices.failed.manager.${cause}`)
              : t(`notices.failed.provider.${providerCause}`)
          }
        />
      );
    }
    case "paid": {
      const date = formatInstant(invoice.paidAt ?? invoice.updatedAt, "full", invoice.timeZone);
      return (
        <Notice tone="primary" title={t("notices.paid.title", { date })}>
          <Text variant="detail" selectable>
            {t("notices.paid.reference", { reference: invoice.paymentId ?? "" })}
          </Text>
        </Notice>
      );
    }
    case "voided":
      return <Notice tone="neutral" title={t("notices.voided", { name })} message={reason} />;
  }
}
