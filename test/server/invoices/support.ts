import { createInvoice, createInvoiceParties } from "../../factories/invoices";
import { createJob } from "../../factories/maintenance";
import { createTestServer } from "../support";

/** Returns an empty server with a funded community and a provider, and factories for their records. */
export async function setUpInvoicing() {
  const server = createTestServer();
  const parties = await createInvoiceParties(server);
  const { community, provider } = parties;
  return {
    server,
    ...parties,
    addInvoice: (options?: Parameters<typeof createInvoice>[3]) =>
      createInvoice(server, community, provider, options),
    addJob: async (fields?: Parameters<typeof createJob>[3]) =>
      (await createJob(server, community, provider, { status: "confirmed", ...fields })).job,
    async listThreadEvents(jobId: string) {
      const messages = server.firestore.collection(`threads/job_${jobId}/messages`);
      return (await messages.orderBy("createdAt").get()).docs.map((message) =>
        message.get("event"),
      );
    },
    /** Returns the organization's and the provider's totals for `period`. */
    async readTotals(period: string) {
      const snapshots = await server.firestore.getAll(
        server.firestore.doc(`organizations/${parties.orgId}/paymentTotals/${period}_USD`),
        server.firestore.doc(`providerProfiles/${provider.id}/paymentTotals/${period}_USD`),
      );
      return snapshots.map((snapshot) => snapshot.data());
    },
  };
}
