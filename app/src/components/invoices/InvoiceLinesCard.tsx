import { formatMoney } from "@commonkeep/domain/common/money";
import { calculateInvoiceTotals } from "@commonkeep/domain/invoices/calculateInvoiceTotals";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { Card } from "../ui/Card";
import { Column, Divider, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { TotalsTable } from "./TotalsTable";

export function InvoiceLinesCard({ invoice }: { invoice: Invoice }) {
  const { lines, taxRate, currency } = invoice;
  const { lineTotals } = calculateInvoiceTotals(lines, taxRate);
  return (
    <Card>
      {lines.map(({ desc, qty, unitPrice }, index) => (
        <Column key={index} accessible gap="none">
          <Text variant="bodyStrong">{desc}</Text>
          <Row wrap justify="space-between" gap="xs">
            <Text variant="detail" color="textSecondary">
              {`${qty} × ${formatMoney(unitPrice, currency)}`}
            </Text>
            <Text>{formatMoney(lineTotals[index] ?? "0.00", currency)}</Text>
          </Row>
        </Column>
      ))}
      <Divider />
      <TotalsTable totals={invoice} currency={currency} />
    </Card>
  );
}
