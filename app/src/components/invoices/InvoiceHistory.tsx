import { formatMoney } from "@commonkeep/domain/common/money";
import type { Invoice, InvoiceHistoryEntry } from "@commonkeep/domain/invoices/documents";
import { useTranslation } from "react-i18next";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { Card } from "../ui/Card";
import { IconBox } from "../ui/IconBox";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const APPEARANCES = {
  submitted: { icon: "paper-plane", tone: "neutral" },
  disputed: { icon: "flag", tone: "danger" },
  approved: { icon: "thumbs-up", tone: "info" },
  payment_started: { icon: "card", tone: "neutral" },
  failed: { icon: "warning", tone: "danger" },
  paid: { icon: "checkmark", tone: "primary" },
  voided: { icon: "close", tone: "neutral" },
} as const satisfies Record<InvoiceHistoryEntry["event"], object>;

/** Who did what to the invoice, for which amount and when; oldest first. */
export function InvoiceHistory({ invoice: { history, currency, timeZone } }: { invoice: Invoice }) {
  const { t } = useTranslation("invoices");
  return (
    <Card gap="lg">
      {history.map(({ event, revision, actorName, at, amount, reason }, index) => (
        <Row key={index} accessible align="flex-start">
          <IconBox round size={32} {...APPEARANCES[event]} />
          <Column gap="none" fill>
            <Row wrap justify="space-between" gap="xs">
              <Text variant="bodyStrong">
                {t(`history.${event === "submitted" && revision > 1 ? "revised" : event}`)}
              </Text>
              <Text>{formatMoney(amount, currency)}</Text>
            </Row>
            <Text variant="detail" color="textSecondary">
              {joinDetails(actorName, formatDayAndTime(at, timeZone))}
            </Text>
            {reason ? <Text variant="detail">{reason}</Text> : null}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
