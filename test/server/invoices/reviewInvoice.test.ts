import { describe, expect, it } from "vitest";
import { DISPUTE_REASON, INVOICE_CONTENT } from "../../factories/invoices";
import { expectRefusal } from "../support";
import { setUpInvoicing } from "./support";

describe("a manager's approval", () => {
  it("needs no overrun approval for a total equal to the cap", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ job: { capAmount: "111.10" } });

    await server.call(manager, "approveInvoice", { invoiceId, revision: 1 });

    expect(await server.read("invoices", invoiceId)).toMatchObject({ status: "approved" });
  });

  it("is refused one cent over the cap without approveOverrun", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ job: { capAmount: "111.09" } });

    const approval = server.call(manager, "approveInvoice", { invoiceId, revision: 1 });

    await expectRefusal(approval, "overrun_not_approved");
  });

  it("is accepted over the cap with approveOverrun", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ job: { capAmount: "100.00" } });

    await server.call(manager, "approveInvoice", { invoiceId, revision: 1, approveOverrun: true });

    expect(await server.read("invoices", invoiceId)).toMatchObject({ status: "approved" });
  });

  it("is refused while the invoice is disputed", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ status: "disputed" });

    const approval = server.call(manager, "approveInvoice", { invoiceId, revision: 1 });

    await expectRefusal(approval, "invalid_status");
  });

  it("changes nothing when it is repeated after payment", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const invoice = await addInvoice({ status: "paid" });

    await server.call(manager, "approveInvoice", { invoiceId: invoice.id, revision: 1 });

    expect(await server.read("invoices", invoice.id)).toEqual(invoice);
  });
});

describe("a manager's dispute", () => {
  it("gives the provider the reason", async () => {
    const { server, provider, addInvoice } = await setUpInvoicing();

    const invoice = await addInvoice({ status: "disputed" });

    expect(invoice.disputeReason).toBe(DISPUTE_REASON);
    expect(await server.listNotifications(provider)).toMatchObject([
      { title: "Invoice 0001 was disputed", body: expect.stringContaining(DISPUTE_REASON) },
    ]);
  });

  it("takes the request out of Needs you, and keeps the reason off it", async () => {
    const { server, addInvoice } = await setUpInvoicing();

    const invoice = await addInvoice({ status: "disputed" });

    const request = await server.read("requests", invoice.requestId);
    expect(request.pendingAction).toBeNull();
    expect(JSON.stringify(request)).not.toContain(DISPUTE_REASON);
  });

  it("changes nothing when it is repeated", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const invoice = await addInvoice({ status: "disputed" });

    const input = { invoiceId: invoice.id, revision: 1, reason: DISPUTE_REASON };
    await server.call(manager, "disputeInvoice", input);

    expect(await server.read("invoices", invoice.id)).toEqual(invoice);
  });

  it("is refused after approval", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ status: "approved" });

    const input = { invoiceId, revision: 1, reason: DISPUTE_REASON };

    await expectRefusal(server.call(manager, "disputeInvoice", input), "invalid_status");
  });
});

it.each(["approveInvoice", "disputeInvoice"] as const)(
  "%s is refused for a revision that has been replaced",
  async (name) => {
    const { server, manager, provider, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ status: "disputed" });
    await server.call(provider, "submitInvoice", { jobId: invoiceId, ...INVOICE_CONTENT });

    const review = server.call(manager, name, { invoiceId, revision: 1, reason: DISPUTE_REASON });

    await expectRefusal(review, "stale_revision");
  },
);

it("the history records who did each step, for which amount", async () => {
  const { server, manager, provider, addInvoice } = await setUpInvoicing();
  const { id: invoiceId } = await addInvoice({ status: "disputed" });

  await server.call(provider, "submitInvoice", {
    ...INVOICE_CONTENT,
    jobId: invoiceId,
    taxRate: "0",
  });
  await server.call(manager, "approveInvoice", { invoiceId, revision: 2 });
  await server.call(manager, "payInvoice", { invoiceId });

  const { history } = await server.read("invoices", invoiceId);
  expect(history.map(({ event, actorName, amount }) => [event, actorName, amount])).toEqual([
    ["submitted", "Luis Ortega", "111.10"],
    ["disputed", "Dana Whitfield", "111.10"],
    ["submitted", "Luis Ortega", "101.00"],
    ["approved", "Dana Whitfield", "101.00"],
    ["payment_started", "Dana Whitfield", "101.00"],
    ["paid", "Dana Whitfield", "101.00"],
  ]);
});

describe("closing a job without payment", () => {
  const reason = "Covered by the warranty";

  it("takes its invoice out of the unpaid totals", async () => {
    const { server, provider, addInvoice, readTotals } = await setUpInvoicing();
    const { jobId } = await addInvoice({ status: "disputed" });

    await server.call(provider, "closeJobWithoutPayment", { jobId, reason });

    expect(await readTotals("unpaid")).toMatchObject(
      Array(2).fill({ totalCents: 0, invoiceCount: 0 }),
    );
  });

  it("prevents the payment of its invoice", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { jobId } = await addInvoice({ status: "failed" });

    await server.call(manager, "closeJobWithoutPayment", { jobId, reason });

    await expectRefusal(server.call(manager, "payInvoice", { invoiceId: jobId }), "invalid_status");
  });

  it("is refused while the outcome of a payment is unknown", async () => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { jobId } = await addInvoice({ status: "paying" });

    const closing = server.call(manager, "closeJobWithoutPayment", { jobId, reason });

    await expectRefusal(closing, "invalid_status");
  });
});
