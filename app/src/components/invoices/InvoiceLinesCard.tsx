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
        <Row key={index} accessible align="flex-start">
          <Column gap="none" fill>
            <Text variant="bodyStrong">{desc}</Text>
            <Text variant="detail" color="textSecondary">
              {`${qty} × ${formatMoney(unitPrice, currency)}`}
            </Text>
          </Column>
          <Text>{formatMoney(lineTotals[index] ?? "0.00", currency)}</Text>
        </Row>
      ))}
      <Divider />
      <TotalsTable totals={invoice} currency={currency} />
    </Card>
  );
}
