import { invoiceFormValuesSchema } from "@commonkeep/domain/invoices/invoiceForm";
import { z } from "zod";
import { useDraft } from "../useDraft";

const invoiceDraftSchema = z.object({
  /** The revision that the draft will become. */
  revision: z.number(),
  values: invoiceFormValuesSchema,
  receiptPhotoKeys: z.array(z.string()),
});

export type InvoiceDraft = z.infer<typeof invoiceDraftSchema>;

export function useInvoiceDraft(jobId: string) {
  return useDraft(`invoice/${jobId}`, invoiceDraftSchema);
}
