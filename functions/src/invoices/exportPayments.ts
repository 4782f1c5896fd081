import { convertFromCents, convertToCents } from "@commonkeep/domain/invoices/conversions";
import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { formatInvoiceNumber } from "@commonkeep/domain/invoices/invoiceFields";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { stringify } from "csv-stringify/sync";
import type { Query } from "firebase-admin/firestore";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getCollection, readDocuments, readPages } from "../core/documents";
import { createRefusal } from "../core/refusals";
import type { OperationContext } from "../core/types";

/** With `MAX_CSV_BYTES`, keeps the response below a callable's limit of 10 MB. */
const MAX_INVOICE_COUNT = 10_000;
const MAX_CSV_BYTES = 8_000_000;
const PAGE_SIZE = 2000;

/** Decoding takes most of an export's time, so the query returns these fields only. */
const EXPORTED_FIELDS = [
  "paidDate",
  "invoiceNumber",
  "businessName",
  "propertyName",
  "unit",
  "requestNumber",
  "title",
  "lines",
  "subtotal",
  "tax",
  "total",
  "currency",
  "history",
  "paymentId",
] as const;

type ExportedInvoice = Pick<Invoice, (typeof EXPORTED_FIELDS)[number]>;

const COLUMNS: Record<string, (invoice: ExportedInvoice) => string | number | null | undefined> = {
  "Paid on": (invoice) => invoice.paidDate,
  Invoice: (invoice) => formatInvoiceNumber(invoice.invoiceNumber),
  Technician: (invoice) => invoice.businessName,
  Property: (invoice) => invoice.propertyName,
  Unit: (invoice) => invoice.unit,
  Request: (invoice) => invoice.requestNumber,
  Job: (invoice) => invoice.title,
  "Line items": (invoice) => invoice.lines.map(({ desc }) => desc).join("; "),
  Subtotal: (invoice) => invoice.subtotal,
  Tax: (invoice) => invoice.tax,
  Total: (invoice) => invoice.total,
  Currency: (invoice) => invoice.currency,
  "Approved by": (invoice) => invoice.history.find(({ event }) => event === "approved")?.actorName,
  "Payment reference": (invoice) => invoice.paymentId,
};

/** Spreadsheets need the byte order mark to read UTF-8, and would evaluate a cell that starts with `=`. */
function renderCsv(rows: unknown[][]): string {
  return stringify([Object.keys(COLUMNS), ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    quoted_match: /[\r\n;\t]/,
  });
}

function createTooLargeRefusal() {
  return createRefusal(
    "export_too_large",
    `An export is limited to ${MAX_INVOICE_COUNT} invoices and ${MAX_CSV_BYTES} bytes`,
  );
}

/** Returns one CSV row for each invoice paid from `startDate` through `endDate`, oldest first. */
export async function exportPayments(
  { orgId, startDate, endDate }: ParsedInput<"exportPayments">,
  { firestore, uid }: OperationContext,
) {
  const [membership] = await readDocuments(
    firestore,
    getMembershipReference(firestore, orgId, uid),
  );
  requireManager(membership);

  const query = getCollection(firestore, "invoices")
    .where("orgId", "==", orgId)
    .where("paidDate", ">=", startDate)
    .where("paidDate", "<=", endDate)
    .orderBy("paidDate")
    .select(...EXPORTED_FIELDS) as Query<ExportedInvoice>;
  const rows: unknown[][] = [];
  let totalCents = 0;
  for await (const invoices of readPages(query, PAGE_SIZE)) {
    for (const invoice of invoices) {
      rows.push(Object.values(COLUMNS).map((getCell) => getCell(invoice)));
      totalCents += convertToCents(invoice.total);
    }
    if (rows.length > MAX_INVOICE_COUNT) throw createTooLargeRefusal();
  }
  const csv = renderCsv(rows);
  if (Buffer.byteLength(csv) > MAX_CSV_BYTES) throw createTooLargeRefusal();
  return { csv, invoiceCount: rows.length, total: convertFromCents(totalCents) };
}
