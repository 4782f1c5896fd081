import { runAction } from "@commonkeep/functions/core/runAction";
import { recordPayoutResult } from "@commonkeep/functions/invoices/recordPayoutResult";
import { resolvePayouts } from "@commonkeep/functions/invoices/resolvePayouts";
import { createHttpPaymentGateway } from "@commonkeep/functions/services/httpPaymentGateway";
import { describe, expect, it, vi } from "vitest";
import { addManager } from "../../factories/people";
import { listPayouts, setGatewayMode } from "../../fakes/fakePaymentGateway";
import { expectRefusal } from "../support";
import { setUpInvoicing } from "./support";

const TWO_MINUTES_MS = 120_000;

async function setUpPayment(status: "approved" | "failed" | "paying" = "approved") {
  const fixture = await setUpInvoicing();
  const { server, manager } = fixture;
  const invoice = await fixture.addInvoice({ status });
  return {
    ...fixture,
    invoice,
    payInvoice: (caller = manager) => server.call(caller, "payInvoice", { invoiceId: invoice.id }),
    readInvoice: () => server.read("invoices", invoice.id),
    readPayouts: () => listPayouts(server.firestore, invoice.id),
  };
}

describe("a successful payment", () => {
  it("moves the total from the funding account to the payout account", async () => {
    const { payInvoice, readPayouts, readInvoice, provider, orgId } = await setUpPayment();

    expect(await payInvoice()).toEqual({ status: "paid" });

    expect(await readPayouts()).toEqual([
      {
        paymentId: (await readInvoice()).paymentId,
        accountId: provider.profile.payoutAccountId,
        fundingAccountId: `funding_${orgId}`,
        amount: "111.10",
        currency: "USD",
      },
    ]);
  });

  it("makes the job paid and the request closed", async () => {
    const { server, payInvoice, invoice } = await setUpPayment();

    await payInvoice();

    expect(await server.read("jobs", invoice.jobId)).toMatchObject({ status: "paid" });
    expect(await server.read("requests", invoice.requestId)).toMatchObject({
      status: "closed",
      pendingAction: null,
    });
  });

  it("pays the total of the lines, not the stored total", async () => {
    const { server, payInvoice, readPayouts, invoice } = await setUpPayment();
    await server.firestore.doc(`invoices/${invoice.id}`).update({ total: "9999.00" });

    await payInvoice();

    expect(await readPayouts()).toMatchObject([{ amount: "111.10" }]);
  });

  it("moves the amount from the unpaid totals to the month at the property", async () => {
    const { server, payInvoice, readTotals, community, provider } = await setUpPayment();
    server.setTime("2027-02-01T03:00:00Z");

    await payInvoice();

    const sum = { totalCents: 11_110, invoiceCount: 1 };
    expect(await readTotals("unpaid")).toMatchObject(Array(2).fill({ totalCents: 0 }));
    expect(await readTotals("2027-01")).toMatchObject([
      { ...sum, properties: { [community.property.id]: sum }, providers: { [provider.id]: sum } },
      sum,
    ]);
  });

  it("notifies the provider once, also when the call is repeated", async () => {
    const { server, payInvoice, provider } = await setUpPayment();

    await payInvoice();
    expect(await payInvoice()).toEqual({ status: "paid" });

    expect(await server.listNotifications(provider)).toMatchObject([
      { title: "You were paid $111.10" },
    ]);
  });

  it("never tells the resident an amount", async () => {
    const { server, payInvoice, invoice, community } = await setUpPayment();

    await payInvoice();

    const request = await server.read("requests", invoice.requestId);
    const notifications = await server.listNotifications(community.member);
    expect(JSON.stringify([request, notifications])).not.toContain("111.10");
  });

  it("happens once for ten concurrent calls by two managers", async () => {
    const { server, payInvoice, readInvoice, readPayouts, readTotals, manager, orgId } =
      await setUpPayment();
    const managers = [manager, await addManager(server, orgId)];

    await Promise.all(Array.from({ length: 10 }, (_, index) => payInvoice(managers[index % 2])));

    const { status, paidDate } = await readInvoice();
    expect(status).toBe("paid");
    expect(await readPayouts()).toHaveLength(1);
    expect(await readTotals(paidDate.slice(0, 7))).toMatchObject(
      Array(2).fill({ totalCents: 11_110 }),
    );
  }, 120_000);
});

describe("payInvoice is refused", () => {
  it.each(["submitted", "disputed"] as const)("for a %s invoice", async (status) => {
    const { server, manager, addInvoice } = await setUpInvoicing();
    const { id: invoiceId } = await addInvoice({ status });

    await expectRefusal(server.call(manager, "payInvoice", { invoiceId }), "invalid_status");
  });

  it("while the funding account is not ready", async () => {
    const { server, payInvoice, manager, orgId } = await setUpPayment();
    await setGatewayMode(server.firestore, orgId, "onboarding");
    await server.call(manager, "createFundingAccount", { orgId });

    await expectRefusal(payInvoice(), "funding_not_ready");
  });

  it("while the provider has no payout account", async () => {
    const { server, payInvoice, provider } = await setUpPayment();
    await server.firestore.doc(`providerProfiles/${provider.id}`).update({ payoutAccountId: null });

    await expectRefusal(payInvoice(), "payout_not_ready");
  });

  it("without a gateway URL, and the invoice stays approved", async () => {
    const { server, payInvoice, readInvoice } = await setUpPayment();
    server.services.paymentGateway = createHttpPaymentGateway({});

    await expectRefusal(payInvoice(), "service_not_configured");

    expect(await readInvoice()).toMatchObject({ status: "approved" });
  });
});

describe("a refused payout", () => {
  it("leaves the job invoiced and the request waiting for a manager", async () => {
    const { server, invoice } = await setUpPayment("failed");

    expect(invoice).toMatchObject({ status: "failed", failureCause: "insufficient_funds" });
    expect(await server.read("requests", invoice.requestId)).toMatchObject({
      status: "dispatched",
      pendingAction: "pay",
      job: { status: "invoiced" },
    });
  });

  it("is reported to the provider and in the job's thread", async () => {
    const { server, invoice, provider, listThreadEvents } = await setUpPayment("failed");

    expect(await server.listNotifications(provider)).toMatchObject([
      { title: "Your payment didn't go through" },
    ]);
    expect((await listThreadEvents(invoice.id)).at(-1)).toMatchObject({ type: "payment_failed" });
  });

  it("can be retried", async () => {
    const { payInvoice, readInvoice } = await setUpPayment("failed");

    await payInvoice();

    expect(await readInvoice()).toMatchObject({ status: "paid", failureCause: null });
  });

  it("is not retried by the scheduled job", async () => {
    const { server, readPayouts } = await setUpPayment("failed");
    server.setTime(Date.now() + TWO_MINUTES_MS);

    await resolvePayouts.run(server);

    expect(await readPayouts()).toEqual([]);
  });

  it("does not fail a later attempt when its result arrives late", async () => {
    const { server, payInvoice, readInvoice, invoice, orgId } = await setUpPayment("failed");
    const firstAttempt = await server.read("payoutAttempts", invoice.id);
    await setGatewayMode(server.firestore, orgId, "timeout");
    await payInvoice();

    await runAction(server, (action) =>
      recordPayoutResult(action, firstAttempt, { status: "failed", cause: "declined" }, null),
    );

    expect(await readInvoice()).toMatchObject({ status: "paying" });
  });

  it("is overridden by a success that arrives late", async () => {
    const { server, readInvoice, invoice } = await setUpPayment("failed");
    const attempt = await server.read("payoutAttempts", invoice.id);

    await runAction(server, (action) =>
      recordPayoutResult(action, attempt, { status: "paid", paymentId: "late" }, null),
    );

    expect(await readInvoice()).toMatchObject({ status: "paid", paymentId: "late" });
  });
});

describe("an unknown outcome", () => {
  it("ends in paid with one payout when the gateway paid and then timed out", async () => {
    const { server, payInvoice, readInvoice, readPayouts, orgId } = await setUpPayment();
    await setGatewayMode(server.firestore, orgId, "pay_then_timeout");
    expect(await payInvoice()).toEqual({ status: "paying" });

    await resolvePayouts.run(server);

    expect(await readInvoice()).toMatchObject({ status: "paid" });
    expect(await readPayouts()).toHaveLength(1);
  });

  it("ends in paid with one payout after a crash between the payout and the final write", async () => {
    const { server, payInvoice, readInvoice, readPayouts } = await setUpPayment();
    const { firestore } = server;
    const runTransaction = firestore.runTransaction.bind(firestore);
    vi.spyOn(firestore, "runTransaction")
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error("The instance crashed"));
    await expect(payInvoice()).rejects.toThrow("The instance crashed");
    expect(await readPayouts()).toHaveLength(1);

    server.setTime(Date.now() + TWO_MINUTES_MS);
    await resolvePayouts.run(server);

    expect(await readInvoice()).toMatchObject({ status: "paid" });
    expect(await readPayouts()).toHaveLength(1);
  });

  it("stays paying, with the job invoiced, for as long as the gateway is silent", async () => {
    const { server, readInvoice, invoice, orgId } = await setUpPayment("paying");
    await setGatewayMode(server.firestore, orgId, "timeout");

    await resolvePayouts.run(server);

    expect(await readInvoice()).toMatchObject({ status: "paying" });
    expect(await server.read("jobs", invoice.jobId)).toMatchObject({ status: "invoiced" });
  });

  it("notifies the manager when the scheduled job learns of a failure", async () => {
    const { server, manager, orgId } = await setUpPayment("paying");
    await setGatewayMode(server.firestore, orgId, "reject");

    await resolvePayouts.run(server);

    expect((await server.listNotifications(manager)).at(-1)).toMatchObject({
      title: "Payment failed",
    });
  });

  it("is resolved when a manager calls payInvoice again", async () => {
    const { payInvoice } = await setUpPayment("paying");

    expect(await payInvoice()).toEqual({ status: "paid" });
  });

  it("is repeated with the payout account that the attempt began with", async () => {
    const { server, readPayouts, provider } = await setUpPayment("paying");
    await server.firestore
      .doc(`providerProfiles/${provider.id}`)
      .update({ payoutAccountId: "new" });

    await resolvePayouts.run(server);

    expect(await readPayouts()).toMatchObject([{ accountId: provider.profile.payoutAccountId }]);
  });
});
