import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createRequest } from "../../factories/maintenance";
import { createProvider } from "../../factories/people";
import { expectRefusal } from "../support";
import { HOUR_MS, setUpOffers } from "./setUpOffers";
import { expectNoWrites, expectRefusalWithoutWrites } from "./writeAssertions";

describe("sendOffers", () => {
  it("dispatches the request with one offer per provider, in their order", async () => {
    const { providers, offerIds, readOffer, readRequest } = await setUpOffers(2);

    expect(await readRequest()).toMatchObject({
      status: "dispatched",
      pendingAction: null,
      activeOfferIds: offerIds,
    });
    expect(await readOffer(1)).toMatchObject({ status: "sent", providerId: providers[1].id });
  });

  it("copies the scope, photos, cap and note to the offer", async () => {
    const { community, readOffer } = await setUpOffers(1, {
      request: { photoKeys: ["first", "second"] },
      capAmount: "100",
      note: " Park behind the gate. ",
    });

    expect(await readOffer(0)).toMatchObject({
      address: community.property.address,
      photoKeys: ["first", "second"],
      urgency: "high",
      capAmount: "100.00",
      managerNote: "Park behind the gate.",
    });
  });

  it("keeps the unit, the reporter and the entry notes off the offer", async () => {
    const { community, readOffer } = await setUpOffers(1, {
      request: { unit: "Penthouse", entryNotes: "Key under the mat" },
    });

    expect(JSON.stringify(await readOffer(0))).not.toMatch(
      new RegExp(`Penthouse|Key under|Maya|${community.member.id}`),
    );
  });

  it("tells the provider of an emergency offer that lasts 2 hours", async () => {
    const { server, providers, offerIds, readOffer } = await setUpOffers(1, {
      request: { urgency: "emergency" },
    });
    const { expiresAt, createdAt } = await readOffer(0);

    expect(expiresAt - createdAt).toBe(2 * HOUR_MS);
    expect(await server.listNotifications(providers[0])).toMatchObject([
      { kind: "emergency", target: { type: "offer", id: offerIds[0] } },
    ]);
  });

  it("returns the first result for a repeated operationId", async () => {
    const { server, community, manager, providers } = await setUpOffers(1);
    const request = await createRequest(server, community, { status: "approved" });
    const input = {
      requestId: request.id,
      providerIds: [providers[0].id],
      operationId: randomUUID(),
    };
    const firstResult = await server.call(manager, "sendOffers", input);

    await expectNoWrites(server, async () =>
      expect(await server.call(manager, "sendOffers", input)).toEqual(firstResult),
    );
  });

  it("refuses a second round while offers are unanswered", async () => {
    const { server, manager, providers, requestId } = await setUpOffers(1);

    await expectRefusalWithoutWrites(server, "offers_pending", () =>
      server.call(manager, "sendOffers", { requestId, providerIds: [providers[0].id] }),
    );
  });

  it.each(["submitted", "diagnosed", "rejected", "closed"] as const)(
    "refuses a %s request",
    async (status) => {
      const { server, community, manager, providers } = await setUpOffers(1);
      const request = await createRequest(server, community, { status });

      await expectRefusalWithoutWrites(server, "invalid_status", () =>
        server.call(manager, "sendOffers", {
          requestId: request.id,
          providerIds: [providers[0].id],
        }),
      );
    },
  );

  it("sends nothing if one provider is ineligible", async () => {
    const { server, community, manager, providers } = await setUpOffers(1);
    const request = await createRequest(server, community, { status: "approved" });
    const uninsuredProvider = await createProvider(server, community.property, {
      insuranceExpiry: "2020-01-01",
    });

    await expectRefusalWithoutWrites(server, "provider_ineligible", () =>
      server.call(manager, "sendOffers", {
        requestId: request.id,
        providerIds: [providers[0].id, uninsuredProvider.id],
      }),
    );
  });

  it.each([[[]], [["a", "a"]], [["a", "b", "c", "d"]]])(
    "refuses providerIds %j",
    async (providerIds) => {
      const { server, manager, requestId } = await setUpOffers(1);

      await expectRefusal(
        server.call(manager, "sendOffers", { requestId, providerIds }),
        "invalid_input",
      );
    },
  );
});

describe("withdrawOffers", () => {
  it("ends the offers and returns the request to the manager", async () => {
    const { server, manager, requestId, readOffer, readRequest } = await setUpOffers(2);

    await server.call(manager, "withdrawOffers", { requestId });

    expect([await readOffer(0), await readOffer(1)]).toMatchObject([
      { status: "withdrawn" },
      { status: "withdrawn" },
    ]);
    expect(await readRequest()).toMatchObject({
      status: "approved",
      pendingAction: "dispatch",
      activeOfferIds: [],
    });
  });

  it("changes nothing when repeated", async () => {
    const { server, manager, requestId } = await setUpOffers(1);
    await server.call(manager, "withdrawOffers", { requestId });

    await expectNoWrites(server, () => server.call(manager, "withdrawOffers", { requestId }));
  });

  it("is refused after an acceptance", async () => {
    const { server, manager, requestId, acceptOffer } = await setUpOffers(1);
    await acceptOffer(0);

    await expectRefusalWithoutWrites(server, "invalid_status", () =>
      server.call(manager, "withdrawOffers", { requestId }),
    );
  });
});
