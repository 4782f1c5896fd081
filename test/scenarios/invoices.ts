import type { invoiceOperations } from "@commonkeep/domain/invoices/operations";
import { createInvoice, DISPUTE_REASON, INVOICE_CONTENT } from "../factories/invoices";
import { createJob } from "../factories/maintenance";
import type { Scenarios } from "./types";

export const invoiceScenarios: Scenarios<keyof typeof invoiceOperations> = {
  createPayoutAccount: {
    allowedActors: ["provider", "otherProvider"],
    callsService: true,
    prepare: async () => ({}),
  },
  createFundingAccount: {
    allowedActors: ["manager"],
    callsService: true,
    prepare: async ({ community }) => ({ orgId: community.organization.id }),
  },
  submitInvoice: {
    allowedActors: ["provider"],
    async prepare({ server, community, provider }) {
      const { job } = await createJob(server, community, provider, { status: "confirmed" });
      return { jobId: job.id, ...INVOICE_CONTENT };
    },
  },
  approveInvoice: {
    allowedActors: ["manager"],
    async prepare({ server, community, provider }) {
      return { invoiceId: (await createInvoice(server, community, provider)).id, revision: 1 };
    },
  },
  disputeInvoice: {
    allowedActors: ["manager"],
    async prepare({ server, community, provider }) {
      const invoice = await createInvoice(server, community, provider);
      return { invoiceId: invoice.id, revision: 1, reason: DISPUTE_REASON };
    },
  },
  payInvoice: {
    allowedActors: ["manager"],
    callsService: true,
    async prepare({ server, community, provider }) {
      const invoice = await createInvoice(server, community, provider, { status: "approved" });
      await server.call(community.manager, "createFundingAccount", { orgId: invoice.orgId });
      return { invoiceId: invoice.id };
    },
  },
  exportPayments: {
    allowedActors: ["manager"],
    async prepare({ community }) {
      return { orgId: community.organization.id, startDate: "2027-01-01", endDate: "2027-12-31" };
    },
  },
};
