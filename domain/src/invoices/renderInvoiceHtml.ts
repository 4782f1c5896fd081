import { escape as escapeHtml } from "html-escaper";
import { DateTime } from "luxon";
import { formatMoney } from "../common/money";
import { calculateInvoiceTotals } from "./calculateInvoiceTotals";
import { convertToPercent } from "./conversions";
import type { Invoice } from "./documents";
import { formatInvoiceNumber } from "./invoiceFields";

const STYLES = `
  @page { margin: 40pt; @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #586173; } }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: #111827; }
  p, td, h2 { white-space: pre-wrap; overflow-wrap: anywhere; }
  header, .parties { display: flex; gap: 24pt; }
  header { padding-bottom: 14pt; border-bottom: 2pt solid #14432F; }
  header > :first-child, .parties > * { flex: 1; min-width: 0; }
  h1 { font-size: 20pt; line-height: 1.2; color: #14432F; }
  h2 { font-size: 14pt; line-height: 1.3; }
  h3, th { font-size: 8pt; letter-spacing: .05em; text-transform: uppercase; color: #586173; }
  h3 { margin-bottom: 2pt; break-after: avoid; }
  section, table { margin-top: 20pt; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6pt 8pt; border-bottom: .5pt solid #E5E7EB; text-align: left; vertical-align: top; }
  th { background: #F5F6F8; }
  th:first-child { width: 60%; }
  tr, .totals { break-inside: avoid; }
  .number { padding-left: 14pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .muted { color: #586173; }
  .stamp { display: inline-block; margin-top: 6pt; padding: 2pt 10pt; border: 1.5pt solid; border-radius: 5pt; font-weight: 700; letter-spacing: .08em; }
  .paid { color: #15773A; }
  .unpaid { color: #B91C1C; }
  .totals { width: 45%; margin: 8pt 0 0 auto; }
  .totals td { border: 0; padding: 4pt 8pt; }
  .totals .due td { padding: 8pt; background: #E6F3EA; color: #14432F; font-size: 12pt; font-weight: 700; }
`;

function formatDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone })
    .setLocale("en-US")
    .toFormat("MMMM d, yyyy");
}

function renderParagraph(text: string | null | false, className = ""): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : "";
}

function renderStamp({ status, voidedAt }: Invoice): string {
  if (status === "paid") return '<div class="stamp paid">PAID</div>';
  if (voidedAt) return '<div class="stamp unpaid">VOID</div>';
  return status === "disputed" ? '<div class="stamp unpaid">DISPUTED</div>' : "";
}

function renderHeader(invoice: Invoice): string {
  return `<header>
    <div>
      <h2>${escapeHtml(invoice.businessName)}</h2>
      ${renderParagraph(invoice.providerName, "muted")}
      ${renderParagraph(invoice.businessAddress, "muted")}
      ${renderParagraph(`License ${invoice.licenceNo}`, "muted")}
    </div>
    <div class="number">
      <h1>Invoice ${formatInvoiceNumber(invoice.invoiceNumber)}</h1>
      ${renderParagraph(`Issued ${formatDate(invoice.createdAt, invoice.timeZone)}`, "muted")}
      ${renderParagraph(invoice.revision > 1 && `Revision ${invoice.revision}`, "muted")}
      ${renderStamp(invoice)}
    </div>
  </header>`;
}

function renderParties(invoice: Invoice): string {
  const location = [invoice.propertyName, invoice.unit].filter(Boolean).join(", ");
  return `<section class="parties">
    <div>
      <h3>Bill to</h3>
      ${renderParagraph(invoice.orgName)}
      ${renderParagraph(invoice.orgAddress, "muted")}
    </div>
    <div>
      <h3>For</h3>
      ${renderParagraph(invoice.title)}
      ${renderParagraph(location, "muted")}
      ${renderParagraph(invoice.requestNumber !== null && `Request #${invoice.requestNumber}`, "muted")}
    </div>
  </section>`;
}

function renderRow(label: string, numbers: string[], className = ""): string {
  const cells = numbers.map((text) => `<td class="number">${escapeHtml(text)}</td>`).join("");
  return `<tr class="${className}"><td>${escapeHtml(label)}</td>${cells}</tr>`;
}

function renderLines({ lines, taxRate, currency }: Invoice): string {
  const { lineTotals } = calculateInvoiceTotals(lines, taxRate);
  const rows = lines.map(({ desc, qty, unitPrice }, index) =>
    renderRow(desc, [
      qty,
      formatMoney(unitPrice, currency),
      formatMoney(lineTotals[index] ?? "0.00", currency),
    ]),
  );
  return `<table>
    <thead><tr><th>Description</th><th class="number">Qty</th><th class="number">Unit price</th><th class="number">Amount</th></tr></thead>
    <tbody>${rows.join("")}</tbody>
  </table>`;
}

function renderTotals({ subtotal, taxRate, tax, total, currency }: Invoice): string {
  return `<table class="totals">
    ${renderRow("Subtotal", [formatMoney(subtotal, currency)])}
    ${renderRow(`Tax ${convertToPercent(taxRate)}%`, [formatMoney(tax, currency)])}
    ${renderRow(`Total (${currency})`, [formatMoney(total, currency)], "due")}
  </table>`;
}

function describeSettlement({ paidAt, paymentId, voidedAt, timeZone }: Invoice): string | null {
  if (paidAt) return `Paid in full on ${formatDate(paidAt, timeZone)}. Reference ${paymentId}.`;
  return voidedAt && `Closed without payment on ${formatDate(voidedAt, timeZone)}. Nothing is due.`;
}

function renderSection(title: string, text: string | null): string {
  return text ? `<section><h3>${title}</h3>${renderParagraph(text)}</section>` : "";
}

/** Returns a self-contained page for printing to PDF. Every text of a user is escaped. */
export function renderInvoiceHtml(invoice: Invoice): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Invoice ${formatInvoiceNumber(invoice.invoiceNumber)}</title>
  <style>${STYLES}</style>
</head>
<body>
  ${renderHeader(invoice)}
  ${renderParties(invoice)}
  ${renderLines(invoice)}
  ${renderTotals(invoice)}
  ${renderSection("Payment", describeSettlement(invoice))}
  ${renderSection("Notes", invoice.notes)}
</body>
</html>`;
}
