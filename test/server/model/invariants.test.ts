import { JOB_STATUSES } from "@commonkeep/domain/jobs/documents";
import { canTransitionRequest } from "@commonkeep/domain/requests/requestState";
import fc from "fast-check";
import { expect, it } from "vitest";
import { listPayouts } from "../../fakes/fakePaymentGateway";
import type { TestServer } from "../../support/testServer";
import { createTestServer } from "../support";
import { AMENITY_CAPACITY, createSimulation, readState, type State } from "./simulation";

// A long run: MODEL_SEED=7 MODEL_RUN_COUNT=100 npm test -- server model
const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 2);
const STEP_COUNT = 120;

const STEP_KINDS = [
  ...Array(12).fill("nextStep"),
  ...Array(3).fill("anyStep"),
  ...Array(3).fill("booking"),
  "gatewayFault",
  "timeJump",
];

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  recordChoice: fc.nat(99),
  operationChoice: fc.nat(99),
  actorChoice: fc.oneof(
    { weight: 5, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(99) },
  ),
  isRepeated: fc.boolean(),
});

function convertToCents(amount: string) {
  return Number(amount.replace(".", ""));
}

function sumCents(invoices: State["invoices"]) {
  return invoices.reduce((sum, invoice) => sum + convertToCents(invoice.total), 0);
}

function expectOneLiveJobPerRequest({ requests, jobs }: State) {
  for (const request of requests) {
    const liveJobIds = jobs
      .filter((job) => job.requestId === request.id && !job.cancelledAt)
      .map((job) => job.id);
    expect(liveJobIds).toEqual(request.activeJobId ? [request.activeJobId] : []);
  }
}

function expectOpenOffersToBeActive({ requests, offers }: State) {
  const openOfferIds = offers.filter((offer) => offer.status === "sent").map((offer) => offer.id);
  expect(openOfferIds.sort()).toEqual(requests.flatMap((request) => request.activeOfferIds).sort());
}

function expectStatusesInOrder(previous: State, current: State) {
  for (const { id, status } of previous.jobs) {
    const currentStatus = current.jobs.find((job) => job.id === id).status;
    expect([0, 1]).toContain(JOB_STATUSES.indexOf(currentStatus) - JOB_STATUSES.indexOf(status));
  }
  for (const { id, status } of previous.requests) {
    const currentStatus = current.requests.find((request) => request.id === id).status;
    expect(currentStatus === status || canTransitionRequest(status, currentStatus)).toBe(true);
  }
}

function expectNoSlotOverCapacity({ bookings }: State) {
  const startTimes = bookings
    .filter((booking) => booking.status === "confirmed")
    .map((booking) => booking.startsAt.getTime());
  for (const startTime of startTimes) {
    expect(startTimes.filter((other) => other === startTime).length).toBeLessThanOrEqual(
      AMENITY_CAPACITY,
    );
  }
}

async function expectOnePayoutPerPaidInvoice(server: TestServer, { invoices, jobs }: State) {
  for (const invoice of invoices) {
    const amounts = (await listPayouts(server.firestore, invoice.id)).map(
      (payout) => payout.amount,
    );
    // While an invoice is paying, the gateway may or may not have moved the money.
    const isPaidOut =
      invoice.status === "paid" || (invoice.status === "paying" && amounts.length > 0);
    expect(amounts).toEqual(isPaidOut ? [invoice.total] : []);
    expect(jobs.find((job) => job.id === invoice.id).status).toBe(
      invoice.status === "paid" ? "paid" : "invoiced",
    );
  }
}

async function expectTotalsToAddUp(server: TestServer, orgId: string, { invoices }: State) {
  for (const { subtotal, tax, total } of invoices)
    expect(convertToCents(subtotal) + convertToCents(tax)).toBe(convertToCents(total));
  const totals = (
    await server.firestore.collection(`organizations/${orgId}/paymentTotals`).get()
  ).docs.map((document) => document.data());
  const paidCents = totals
    .filter(({ period }) => period !== "unpaid")
    .reduce((sum, { totalCents }) => sum + totalCents, 0);
  expect(paidCents).toBe(sumCents(invoices.filter((invoice) => invoice.status === "paid")));
}

it(
  "keeps every invariant under random operations, actors, repeats and gateway faults",
  { timeout: RUN_COUNT * 120_000 },
  async () => {
    let paidInvoiceCount = 0;
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const server = createTestServer();
        const { orgId, runStep } = await createSimulation(server);
        let state = await readState(server);
        for (const step of steps) {
          await runStep(step, state);
          const previousState = state;
          state = await readState(server);
          expectOneLiveJobPerRequest(state);
          expectOpenOffersToBeActive(state);
          expectStatusesInOrder(previousState, state);
          expectNoSlotOverCapacity(state);
          await Promise.all([
            expectOnePayoutPerPaidInvoice(server, state),
            expectTotalsToAddUp(server, orgId, state),
          ]);
        }
        paidInvoiceCount += state.invoices.filter((invoice) => invoice.status === "paid").length;
      }),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
    );

    expect(paidInvoiceCount).toBeGreaterThan(0);
  },
);
