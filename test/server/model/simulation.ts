import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { scheduledJobs } from "@commonkeep/functions/registry";
import { HttpsError } from "firebase-functions/https";
import { randomUUID } from "node:crypto";
import { createAmenity } from "../../factories/amenities";
import { createRequest } from "../../factories/maintenance";
import { setGatewayMode } from "../../fakes/fakePaymentGateway";
import { createFixture } from "../../scenarios/createFixture";
import type { TestServer } from "../../support/testServer";

export const AMENITY_CAPACITY = 2;
const HOUR_MS = 3_600_000;
const REASON = "Chosen by the simulation";

/** Each number selects among the options that exist when the step runs. */
export interface Step {
  kind: "nextStep" | "anyStep" | "booking" | "gatewayFault" | "timeJump";
  recordChoice: number;
  operationChoice: number;
  /** Null for the actor whose step it is. */
  actorChoice: number | null;
  isRepeated: boolean;
}

function pickItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

export async function readState({ firestore }: TestServer) {
  const collectionIds = ["requests", "offers", "jobs", "invoices", "bookings"] as const;
  const [requests, offers, jobs, invoices, bookings] = await Promise.all(
    collectionIds.map((id) => readQuery(getCollection(firestore, id))),
  );
  return { requests, offers, jobs, invoices, bookings };
}

export type State = Awaited<ReturnType<typeof readState>>;

const NEXT_OPERATIONS = {
  diagnosed: ["approveRequest"],
  approved: ["sendOffers"],
  dispatched: ["acceptOffer", "acceptOffer", "acceptOffer", "declineOffer"],
  assigned: ["scheduleJob"],
  scheduled: ["startJob"],
  in_progress: ["completeJob"],
  completed: ["confirmJob"],
  confirmed: ["submitInvoice"],
  submitted: ["approveInvoice", "approveInvoice", "disputeInvoice"],
  disputed: ["submitInvoice"],
};

function listNextOperations(request, invoice): string[] {
  if (invoice)
    return ["submitted", "disputed"].includes(invoice.status)
      ? NEXT_OPERATIONS[invoice.status]
      : ["payInvoice"];
  return NEXT_OPERATIONS[request.job?.status ?? request.status];
}

export async function createSimulation(server: TestServer) {
  const { community, actors } = await createFixture(server);
  const { manager, member, neighbor, provider, otherProvider } = actors;
  const amenity = await createAmenity(server, community, {
    capacity: AMENITY_CAPACITY,
    maxActiveBookingsPerUnit: 3,
    advanceDays: 365,
  });
  await server.call(manager, "createFundingAccount", { orgId: community.organization.id });
  const startTime = Date.now();
  let elapsedMs = 0;
  server.services.clock = { now: () => new Date(startTime + ++elapsedMs) };

  /** Returns `[actor, input]` for every maintenance operation on `request`, whether or not it is in order. */
  function listCalls(state: State, request, choice: number) {
    const requestId = request.id;
    const offer =
      state.offers.find(({ id }) => id === pickItem(request.activeOfferIds, choice)) ??
      pickItem(state.offers, choice);
    const job =
      state.jobs.find(({ id }) => id === request.activeJobId) ?? pickItem(state.jobs, choice);
    const jobId = job?.id ?? "missing";
    const invoice = {
      invoiceId: jobId,
      revision: state.invoices.find(({ id }) => id === jobId)?.revision ?? 1,
    };
    const offerCall = [
      { id: offer?.providerId ?? provider.id },
      { offerId: offer?.id ?? "missing" },
    ];
    const worker = { id: job?.providerId ?? provider.id };
    const lines = [
      { desc: "Labor", qty: "1.125", unitPrice: `${choice + 1}.05` },
      { desc: "Parts", qty: "3", unitPrice: "1.05" },
    ];
    return {
      approveRequest: [manager, { requestId }],
      rejectRequest: [manager, { requestId, reason: REASON }],
      closeRequest: [manager, { requestId, reason: REASON }],
      sendOffers: [
        manager,
        {
          requestId,
          providerIds: [provider.id, otherProvider.id],
          capAmount: "50.00",
          operationId: randomUUID(),
        },
      ],
      withdrawOffers: [manager, { requestId }],
      acceptOffer: offerCall,
      declineOffer: offerCall,
      scheduleJob: [
        worker,
        { jobId, visitAt: new Date(startTime + elapsedMs + HOUR_MS).toISOString() },
      ],
      startJob: [worker, { jobId }],
      completeJob: [worker, { jobId, completionPhotoKeys: [] }],
      confirmJob: [manager, { jobId, rating: 4 }],
      cancelJob: [manager, { jobId, reason: REASON }],
      closeJobWithoutPayment: [manager, { jobId, reason: REASON }],
      submitInvoice: [worker, { jobId, lines, taxRate: "0.0825", operationId: randomUUID() }],
      approveInvoice: [manager, { ...invoice, approveOverrun: true }],
      disputeInvoice: [manager, { ...invoice, reason: REASON }],
      payInvoice: [manager, { invoiceId: jobId }],
    };
  }

  /** A refusal is a valid outcome of a random call. Any other error fails the test. */
  async function attemptCall(step: Step, name: string, [actor, input]) {
    const caller =
      step.actorChoice === null ? actor : pickItem(Object.values(actors), step.actorChoice);
    for (let callIndex = 0; callIndex < (step.isRepeated ? 2 : 1); callIndex++) {
      await server
        .call(caller, name, input)
        .catch((error) => (error instanceof HttpsError ? null : Promise.reject(error)));
    }
  }

  async function runMaintenanceStep(step: Step, state: State) {
    const openRequests = state.requests.filter(
      ({ status }) => status !== "closed" && status !== "rejected",
    );
    if (openRequests.length < 2)
      return createRequest(server, community, { id: `request${state.requests.length}` });
    const request = pickItem(
      step.kind === "nextStep" ? openRequests : state.requests,
      step.recordChoice,
    );
    const calls = listCalls(state, request, step.recordChoice >> 1);
    const invoice = state.invoices.find(({ id }) => id === request.activeJobId);
    const name = pickItem(
      step.kind === "nextStep" ? listNextOperations(request, invoice) : Object.keys(calls),
      step.operationChoice,
    );
    return attemptCall(step, name, calls[name]);
  }

  function runBookingStep(step: Step, { bookings }: State) {
    const booking = pickItem(bookings, step.recordChoice);
    if (booking && step.operationChoice % 4 === 0)
      return attemptCall(step, "cancelBooking", [
        { id: booking.userId },
        { bookingId: booking.id },
      ]);
    const input = {
      bookingId: `booking${elapsedMs}`,
      amenityId: amenity.id,
      startsAt: amenity.getInstant(pickItem(["10:00", "11:00"], step.recordChoice), 300),
    };
    const calls = [
      [member, input],
      [neighbor, input],
      [manager, { ...input, unit: `${step.recordChoice}C` }],
    ];
    return attemptCall(step, "createBooking", pickItem(calls, step.operationChoice));
  }

  async function jumpAhead(step: Step) {
    elapsedMs += pickItem([1, 25, 49], step.operationChoice) * HOUR_MS;
    for (const job of Object.values(scheduledJobs)) {
      await job.run(server);
      if (step.isRepeated) await job.run(server);
    }
  }

  function runStep(step: Step, state: State): Promise<unknown> {
    if (step.kind === "booking") return runBookingStep(step, state);
    if (step.kind === "timeJump") return jumpAhead(step);
    if (step.kind === "gatewayFault") {
      return setGatewayMode(
        server.firestore,
        community.organization.id,
        pickItem(
          ["ok", "ok", "reject", "timeout", "pay_then_timeout"] as const,
          step.operationChoice,
        ),
      );
    }
    return runMaintenanceStep(step, state);
  }

  return { orgId: community.organization.id, runStep };
}
