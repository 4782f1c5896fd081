import type { Invoice } from "@commonkeep/domain/invoices/documents";
import { getMembershipReference, requireManager } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import type { Action } from "../core/runAction";

/** Reads an invoice with its job and request, and refuses unless `uid` manages its organization. */
export async function readManagedInvoice(
  { firestore, transaction }: Action,
  invoiceId: string,
  uid: string,
) {
  const [storedInvoice, job] = await readDocuments(
    transaction,
    getReference(firestore, "invoices", invoiceId),
    getReference(firestore, "jobs", invoiceId),
  );
  const invoice = requireDocument(storedInvoice, `invoice ${invoiceId}`);
  const [membership, request] = await readDocuments(
    transaction,
    getMembershipReference(firestore, invoice.orgId, uid),
    getReference(firestore, "requests", invoice.requestId),
  );
  return {
    invoice,
    manager: requireManager(membership),
    job: requireDocument(job, `job ${invoiceId}`),
    request: requireDocument(request, `request ${invoice.requestId}`),
  };
}

export function requireNotVoided(invoice: Invoice): void {
  if (invoice.voidedAt) throw createRefusal("invalid_status", `Invoice ${invoice.id} is voided`);
}

/** Refuses with `stale_revision` unless the caller saw the current revision of `invoice`. */
export function requireRevision(invoice: Invoice, revision: number): void {
  if (invoice.revision !== revision) {
    throw createRefusal(
      "stale_revision",
      `Invoice ${invoice.id} is at revision ${invoice.revision}; received revision ${revision}`,
    );
  }
}
