import type { InvoiceLine, InvoiceStatus } from "@commonkeep/domain/invoices/documents";
import type { Job } from "@commonkeep/domain/jobs/documents";
import { setGatewayMode } from "../fakes/fakePaymentGateway";
import type { TestServer } from "../support/testServer";
import { createJob } from "./maintenance";
import { createCommunity, createProvider, type Community, type Provider } from "./people";

/** Subtotal 101.00, tax 10.10, total 111.10. */
export const INVOICE_CONTENT = {
  lines: [
    { desc: "Labor", qty: "2", unitPrice: "45.50" },
    { desc: "Trap washer kit", qty: "1", unitPrice: "10.00" },
  ],
  taxRate: "0.10",
};

export const DISPUTE_REASON = "The visit took one hour, not two.";

const GATEWAY_MODE_BY_STATUS = { paid: "ok", failed: "reject", paying: "timeout" } as const;

interface InvoiceOptions {
  status?: InvoiceStatus;
  lines?: InvoiceLine[];
  taxRate?: string;
  notes?: string;
  job?: Partial<Job>;
}

/** Creates a community that has a funding account, and a provider who serves it. */
export async function createInvoiceParties(server: TestServer) {
  const community = await createCommunity(server);
  const { manager, organization } = community;
  const [provider] = await Promise.all([
    createProvider(server, community.property),
    server.call(manager, "createFundingAccount", { orgId: organization.id }),
  ]);
  return { community, provider, manager, orgId: organization.id };
}

/** Takes a new confirmed job's invoice to `status` (by default `submitted`) through the real operations. */
export async function createInvoice(
  server: TestServer,
  community: Community,
  provider: Provider,
  { status = "submitted", job: jobFields, ...content }: InvoiceOptions = {},
) {
  const { manager } = community;
  const orgId = community.organization.id;
  const { job } = await createJob(server, community, provider, {
    status: "confirmed",
    ...jobFields,
  });
  const { invoiceId, revision } = await server.call(provider, "submitInvoice", {
    jobId: job.id,
    ...INVOICE_CONTENT,
    ...content,
  });
  if (status === "disputed") {
    await server.call(manager, "disputeInvoice", { invoiceId, revision, reason: DISPUTE_REASON });
  } else if (status !== "submitted") {
    await server.call(manager, "approveInvoice", { invoiceId, revision, approveOverrun: true });
  }
  if (status in GATEWAY_MODE_BY_STATUS) {
    await server.call(manager, "createFundingAccount", { orgId });
    await setGatewayMode(server.firestore, orgId, GATEWAY_MODE_BY_STATUS[status]);
    await server.call(manager, "payInvoice", { invoiceId });
    await setGatewayMode(server.firestore, orgId, "ok");
  }
  return server.read("invoices", invoiceId);
}
