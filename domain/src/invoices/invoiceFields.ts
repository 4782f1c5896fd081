import type { Invoice } from "./documents";

/** 31 gives "0031". */
export function formatInvoiceNumber(invoiceNumber: number): string {
  return String(invoiceNumber).padStart(4, "0");
}

/** True while the organization still has to pay or settle `invoice`. */
export function isInvoiceOwed(invoice: Pick<Invoice, "status" | "voidedAt">): boolean {
  return invoice.status !== "paid" && invoice.voidedAt === null;
}

/** False once money has moved, or may have. */
export function canVoidInvoice(invoice: Pick<Invoice, "status" | "voidedAt">): boolean {
  return isInvoiceOwed(invoice) && invoice.status !== "paying";
}
