import { describe, expect, it } from "vitest";
import { INVOICE_CONTENT } from "../../factories/invoices";
import { createJob } from "../../factories/maintenance";
import { createProvider } from "../../factories/people";
import { expectRefusal } from "../support";
import { setUpInvoicing } from "./support";

const LINE = { desc: "Labor", qty: "1", unitPrice: "45.50" };

describe("a provider's first submission", () => {
  it("stores the server's totals, whatever totals the client sends", async () => {
    const { server, provider, addJob } = await setUpInvoicing();
    const job = await addJob();

    const input = { jobId: job.id, ...INVOICE_CONTENT, subtotal: "1.00", total: "1.00" };
    const result = await server.call(provider, "submitInvoice", input);

    expect(result).toEqual({ invoiceId: job.id, revision: 1 });
    expect(await server.read("invoices", job.id)).toMatchObject({
      status: "submitted",
      subtotal: "101.00",
      tax: "10.10",
      total: "111.10",
    });
  });

  it("makes the job invoiced and the request wait for a manager to pay", async () => {
    const { server, addInvoice } = await setUpInvoicing();

    const invoice = await addInvoice();

    expect(await server.read("jobs", invoice.jobId)).toMatchObject({ status: "invoiced" });
    expect(await server.read("requests", invoice.requestId)).toMatchObject({
      pendingAction: "pay",
      job: { status: "invoiced" },
    });
  });

  it("tells the manager and the job's thread the amount", async () => {
    const { server, manager, addInvoice, listThreadEvents } = await setUpInvoicing();

    const invoice = await addInvoice();

    expect(await server.listNotifications(manager)).toMatchObject([
      { body: expect.stringContaining("$111.10"), target: { type: "invoice", id: invoice.id } },
    ]);
    expect(await listThreadEvents(invoice.id)).toMatchObject([
      { type: "invoiced", amountText: "$111.10" },
    ]);
  });

  it("fixes the organization's currency", async () => {
    const { server, orgId, addInvoice } = await setUpInvoicing();

    await addInvoice();

    expect(await server.read("organizations", orgId)).toMatchObject({ hasInvoices: true });
  });

  it("stores one invoice when it is sent three times at once", async () => {
    const { server, provider, addJob, readTotals } = await setUpInvoicing();
    const input = { jobId: (await addJob()).id, ...INVOICE_CONTENT };

    const results = await Promise.all(
      [1, 2, 3].map(() => server.call(provider, "submitInvoice", input)),
    );

    expect(results).toEqual(Array(3).fill({ invoiceId: input.jobId, revision: 1 }));
    expect(await readTotals("unpaid")).toMatchObject(
      Array(2).fill({ totalCents: 11_110, invoiceCount: 1 }),
    );
  });

  it.each([
    ["not confirmed yet", { status: "completed" }],
    ["closed without payment", { voidedAt: new Date() }],
  ] as const)("is refused for a job that is %s", async (_name, jobFields) => {
    const { server, provider, addJob } = await setUpInvoicing();
    const input = { jobId: (await addJob(jobFields)).id, ...INVOICE_CONTENT };

    await expectRefusal(server.call(provider, "submitInvoice", input), "invalid_status");
  });

  it.each([
    ["no line", { lines: [] }],
    ["51 lines", { lines: Array(51).fill(LINE) }],
    ["a blank description", { lines: [{ ...LINE, desc: " " }] }],
    ["a zero quantity", { lines: [{ ...LINE, qty: "0" }] }],
    ["a quantity with four places", { lines: [{ ...LINE, qty: "1.0001" }] }],
    ["a quantity of 100,000", { lines: [{ ...LINE, qty: "100000", unitPrice: "0.01" }] }],
    ["a negative price", { lines: [{ ...LINE, unitPrice: "-5.00" }] }],
    ["a price with three places", { lines: [{ ...LINE, unitPrice: "4.555" }] }],
    ["a price as a float", { lines: [{ ...LINE, unitPrice: 45.5 }] }],
    ["a tax rate given in percent", { taxRate: "10" }],
    ["a zero total", { lines: [{ ...LINE, unitPrice: "0" }] }],
    ["a total of 1,000,000", { lines: [{ ...LINE, qty: "2", unitPrice: "500000" }], taxRate: "0" }],
  ])("is refused with %s", async (_name, content) => {
    const { server, provider, addJob } = await setUpInvoicing();
    const input = { jobId: (await addJob()).id, ...INVOICE_CONTENT, ...content };

    await expectRefusal(server.call(provider, "submitInvoice", input), "invalid_input");
  });
});

describe("invoice numbers", () => {
  it("have no gap or repeat when a provider submits four invoices at once", async () => {
    const { addInvoice } = await setUpInvoicing();

    const invoices = await Promise.all([1, 2, 3, 4].map(() => addInvoice()));

    expect(invoices.map(({ invoiceNumber }) => invoiceNumber).sort()).toEqual([1, 2, 3, 4]);
  });

  it("start at 1 for each provider", async () => {
    const { server, community, addInvoice } = await setUpInvoicing();
    await addInvoice();
    const otherProvider = await createProvider(server, community.property);
    const { job } = await createJob(server, community, otherProvider, { status: "confirmed" });

    await server.call(otherProvider, "submitInvoice", { jobId: job.id, ...INVOICE_CONTENT });

    expect(await server.read("invoices", job.id)).toMatchObject({ invoiceNumber: 1 });
  });
});

describe("a provider's revision", () => {
  const revisedContent = { lines: [LINE], taxRate: "0.10" };

  it("keeps the number and records the earlier total", async () => {
    const { server, provider, addInvoice } = await setUpInvoicing();
    const { jobId } = await addInvoice({ status: "disputed" });

    await server.call(provider, "submitInvoice", { jobId, ...revisedContent });

    expect(await server.read("invoices", jobId)).toMatchObject({
      status: "submitted",
      invoiceNumber: 1,
      revision: 2,
      total: "50.05",
      previousTotal: "111.10",
      disputeReason: null,
    });
  });

  it("replaces the earlier total in the unpaid totals", async () => {
    const { server, provider, addInvoice, readTotals } = await setUpInvoicing();
    const { jobId } = await addInvoice({ status: "disputed" });

    await server.call(provider, "submitInvoice", { jobId, ...revisedContent });

    expect(await readTotals("unpaid")).toMatchObject(
      Array(2).fill({ totalCents: 5005, invoiceCount: 1 }),
    );
  });

  it("may leave the content unchanged", async () => {
    const { server, provider, addInvoice } = await setUpInvoicing();
    const { jobId } = await addInvoice({ status: "disputed" });

    const result = await server.call(provider, "submitInvoice", { jobId, ...INVOICE_CONTENT });

    expect(result.revision).toBe(2);
  });

  it("is not created by a late repeat of the disputed submission", async () => {
    const { server, provider, manager, addJob } = await setUpInvoicing();
    const input = { jobId: (await addJob()).id, ...INVOICE_CONTENT, operationId: "first" };
    const submission = await server.call(provider, "submitInvoice", input);
    await server.call(manager, "disputeInvoice", { ...submission, reason: "Too many hours" });

    await server.call(provider, "submitInvoice", input);

    expect(await server.read("invoices", input.jobId)).toMatchObject({ status: "disputed" });
  });

  it.each(["submitted", "approved", "paid"] as const)(
    "is refused while the invoice is %s",
    async (status) => {
      const { server, provider, addInvoice } = await setUpInvoicing();
      const input = { jobId: (await addInvoice({ status })).jobId, ...revisedContent };

      await expectRefusal(server.call(provider, "submitInvoice", input), "invalid_status");
    },
  );
});
