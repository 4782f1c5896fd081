import { expireOffers } from "@commonkeep/functions/dispatch/expireOffers";
import { describe, expect, it } from "vitest";
import { createOffers } from "../../factories/dispatch";
import { addManager } from "../../factories/people";
import { HOUR_MS, setUpOffers } from "./setUpOffers";
import { expectNoWrites, expectRefusalWithoutWrites } from "./writeAssertions";

describe("acceptOffer", () => {
  it("creates the job with the request's photos, unit and entry notes", async () => {
    const request = { photoKeys: ["first", "second"], entryPermitted: true, entryNotes: "One cat" };
    const { server, providers, acceptOffer } = await setUpOffers(1, {
      request,
      capAmount: "100.00",
    });

    const { jobId } = await acceptOffer(0);

    expect(await server.read("jobs", jobId)).toMatchObject({
      ...request,
      status: "assigned",
      providerId: providers[0].id,
      unit: "4B",
      capAmount: "100.00",
    });
  });

  it("shows the resident who is coming, without the cap", async () => {
    const { server, community, acceptOffer, readRequest } = await setUpOffers(1, {
      capAmount: "731.19",
    });

    const { jobId } = await acceptOffer(0);

    const residentData = [
      await readRequest(),
      ...(await server.listNotifications(community.member)),
    ];
    expect(residentData).toMatchObject([
      { activeJobId: jobId, job: { providerName: "Luis Ortega" } },
      { kind: "requests" },
    ]);
    expect(JSON.stringify(residentData)).not.toContain("731.19");
  });

  it("withdraws the other offers and removes their scope", async () => {
    const { acceptOffer, readOffer } = await setUpOffers(2);

    await acceptOffer(0);

    const otherOffer = await readOffer(1);
    expect(otherOffer.status).toBe("withdrawn");
    for (const field of ["description", "address", "lat", "lng", "photoKeys"])
      expect(otherOffer).not.toHaveProperty(field);
  });

  it("yields one job when three providers accept at once", { timeout: 120_000 }, async () => {
    const { server, acceptOffer } = await setUpOffers(3);

    const results = await Promise.allSettled([0, 1, 2].map(acceptOffer));

    const outcomes = results.map((result) =>
      result.status === "fulfilled" ? "accepted" : result.reason.details?.reason,
    );
    expect(outcomes.sort()).toEqual(["accepted", "offer_unavailable", "offer_unavailable"]);
    expect((await server.firestore.collection("jobs").get()).size).toBe(1);
  });

  it("returns the same job when repeated", async () => {
    const { server, acceptOffer } = await setUpOffers(1);
    const firstResult = await acceptOffer(0);

    await expectNoWrites(server, async () => expect(await acceptOffer(0)).toEqual(firstResult));
  });

  it("is refused past the deadline, before the scheduled job has run", async () => {
    const { server, acceptOffer } = await setUpOffers(1);
    server.setTime(Date.now() + 25 * HOUR_MS);

    await expectRefusalWithoutWrites(server, "offer_unavailable", () => acceptOffer(0));
  });

  it("is refused once the provider is no longer eligible", async () => {
    const { server, providers, acceptOffer } = await setUpOffers(1);
    await server.firestore
      .doc(`providerProfiles/${providers[0].id}`)
      .update({ payoutReady: false });

    await expectRefusalWithoutWrites(server, "provider_ineligible", () => acceptOffer(0));
  });

  it("is refused after the provider declined", async () => {
    const { server, acceptOffer, declineOffer } = await setUpOffers(2);
    await declineOffer(0);

    await expectRefusalWithoutWrites(server, "offer_unavailable", () => acceptOffer(0));
  });

  it("starts the thread with the first manager if the dispatcher was removed", async () => {
    const { server, community, manager, providers, acceptOffer } = await setUpOffers(1);
    const orgId = community.organization.id;
    const successor = await addManager(server, orgId);
    await server.call(successor, "removeMembership", { orgId, userId: manager.id });

    const job = await server.read("jobs", (await acceptOffer(0)).jobId);

    expect((await server.read("threads", job.threadId)).participantIds).toEqual([
      providers[0].id,
      successor.id,
    ]);
  });
});

describe("declineOffer", () => {
  it("records the reason and leaves the other offer open", async () => {
    const { offerIds, declineOffer, readOffer, readRequest } = await setUpOffers(2);

    await declineOffer(0, "Fully booked");

    expect(await readOffer(0)).toMatchObject({ status: "declined", declineReason: "Fully booked" });
    expect(await readRequest()).toMatchObject({
      status: "dispatched",
      activeOfferIds: [offerIds[1]],
    });
  });

  it("tells the manager that no technician accepted after the last decline", async () => {
    const { server, manager, declineOffer, readRequest } = await setUpOffers(2);

    await declineOffer(0);
    await declineOffer(1);

    expect(await readRequest()).toMatchObject({ status: "approved", pendingAction: "redispatch" });
    expect(await server.listNotifications(manager)).toMatchObject([
      { title: "No technician accepted" },
    ]);
  });

  it("changes nothing when repeated", async () => {
    const { server, declineOffer } = await setUpOffers(1);
    await declineOffer(0);

    await expectNoWrites(server, () => declineOffer(0));
  });

  it("is refused after the provider accepted", async () => {
    const { server, acceptOffer, declineOffer } = await setUpOffers(1);
    await acceptOffer(0);

    await expectRefusalWithoutWrites(server, "offer_unavailable", () => declineOffer(0));
  });
});

describe("expireOffers", () => {
  it("leaves an offer alone before its deadline", async () => {
    const { server } = await setUpOffers(1);
    server.setTime(Date.now() + 23 * HOUR_MS);

    await expectNoWrites(server, () => expireOffers(server));
  });

  it("expires the round and returns the request to the manager", async () => {
    const { server, declineOffer, readOffer, readRequest } = await setUpOffers(2);
    await declineOffer(0);
    server.setTime(Date.now() + 25 * HOUR_MS);

    await expireOffers(server);

    expect([await readOffer(0), await readOffer(1)]).toMatchObject([
      { status: "declined" },
      { status: "expired" },
    ]);
    expect(await readRequest()).toMatchObject({ status: "approved", pendingAction: "redispatch" });
  });

  it("changes nothing when it runs twice", async () => {
    const { server } = await setUpOffers(1);
    server.setTime(Date.now() + 25 * HOUR_MS);
    await expireOffers(server);

    await expectNoWrites(server, () => expireOffers(server));
  });

  it("does not reset a newer round when an old offer expires late", async () => {
    const { server, manager, providers, requestId, offerIds, declineOffer, readRequest } =
      await setUpOffers(1);
    await declineOffer(0);
    const newRound = await server.call(manager, "sendOffers", {
      requestId,
      providerIds: [providers[0].id],
    });
    await server.firestore
      .doc(`offers/${offerIds[0]}`)
      .update({ status: "sent", expiresAt: new Date(0) });

    await expireOffers(server);

    expect(await readRequest()).toMatchObject({
      status: "dispatched",
      activeOfferIds: newRound.offerIds,
    });
  });

  it("works through a backlog of more than one page", { timeout: 120_000 }, async () => {
    const { server, community, providers } = await setUpOffers(3);
    await Promise.all(Array.from({ length: 17 }, () => createOffers(server, community, providers)));
    server.setTime(Date.now() + 25 * HOUR_MS);

    await expireOffers(server);

    expect(
      (await server.firestore.collection("offers").where("status", "==", "expired").get()).size,
    ).toBe(54);
  });
});

it("a declined offer keeps no title that quotes the resident's description", async () => {
  const { declineOffer, readOffer } = await setUpOffers(1, { request: { title: undefined } });

  await declineOffer(0);

  expect((await readOffer(0)).title).toBe("Repair request");
});
