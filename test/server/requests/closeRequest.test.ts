import { describe, expect, it } from "vitest";
import { createOffers } from "../../factories/dispatch";
import { createJob, createRequest } from "../../factories/maintenance";
import { addMember, createCommunity, createProvider } from "../../factories/people";
import { expectRefusal } from "../support";
import { arrangeRequest } from "./arrangeRequest";

const reason = "No longer needed.";

describe("a manager", () => {
  it("closes a request and the resident is told the reason", async () => {
    const { server, manager, member, requestId, readRequest } = await arrangeRequest();

    await server.call(manager, "closeRequest", { requestId, reason });

    expect(await readRequest()).toMatchObject({ status: "closed", closeReason: reason });
    expect(await server.listNotifications(member)).toMatchObject([
      { title: "Your request was closed", body: expect.stringContaining(reason) },
    ]);
  });

  it("closes a request as fixed and the resident is told so", async () => {
    const { server, manager, member, requestId, readRequest } = await arrangeRequest({
      status: "approved",
    });

    await server.call(manager, "closeRequest", { requestId, reason: "Repaired", isFixed: true });

    expect((await readRequest()).closedAsFixed).toBe(true);
    expect(await server.listNotifications(member)).toMatchObject([
      { title: "Your repair is done" },
    ]);
  });

  it("withdraws the open offers by closing", async () => {
    const { server, community, manager, property } = await arrangeRequest();
    const provider = await createProvider(server, property);
    const { requestId, offerIds } = await createOffers(server, community, [provider]);

    await server.call(manager, "closeRequest", { requestId, reason });

    expect((await server.read("offers", offerIds[0])).status).toBe("withdrawn");
  });

  it("changes nothing by repeating the call", async () => {
    const { server, manager, requestId, readRequest } = await arrangeRequest();
    await server.call(manager, "closeRequest", { requestId, reason });
    const firstResult = await readRequest();

    await server.call(manager, "closeRequest", { requestId, reason });

    expect(await readRequest()).toEqual(firstResult);
  });

  it("cannot close a request that has an active job", async () => {
    const { server, community, manager, property } = await arrangeRequest();
    const { request } = await createJob(server, community, await createProvider(server, property));

    await expectRefusal(
      server.call(manager, "closeRequest", { requestId: request.id, reason }),
      "invalid_status",
    );
  });

  it("cannot close a rejected request", async () => {
    const { server, manager, requestId } = await arrangeRequest({ status: "rejected" });

    await expectRefusal(
      server.call(manager, "closeRequest", { requestId, reason }),
      "invalid_status",
    );
  });
});

describe("the reporter", () => {
  it("cancels before approval and the managers are told", async () => {
    const { server, manager, member, requestId, readRequest } = await arrangeRequest();

    await server.call(member, "closeRequest", { requestId, reason });

    expect((await readRequest()).status).toBe("closed");
    expect(await server.listNotifications(manager)).toMatchObject([
      { title: "Maya Chen canceled a request" },
    ]);
  });

  it("cannot cancel after approval", async () => {
    const { server, member, requestId } = await arrangeRequest({ status: "approved" });

    await expectRefusal(
      server.call(member, "closeRequest", { requestId, reason }),
      "invalid_status",
    );
  });

  it("cannot cancel after leaving the organization", async () => {
    const { server, member, organization, requestId } = await arrangeRequest();
    await server.firestore.doc(`memberships/${organization.id}_${member.id}`).delete();

    await expectRefusal(server.call(member, "closeRequest", { requestId, reason }), "forbidden");
  });

  it.each([{ isFixed: true }, { duplicateOfId: "other" }])(
    "cannot close with %j",
    async (fields) => {
      const { server, member, requestId } = await arrangeRequest();

      await expectRefusal(
        server.call(member, "closeRequest", { requestId, reason, ...fields }),
        "forbidden",
      );
    },
  );
});

describe("a duplicate", () => {
  async function arrangeDuplicate() {
    const arranged = await arrangeRequest();
    const { server, community, manager, property, requestId } = arranged;
    const neighbor = await addMember(server, property, { unit: "7A" });
    const duplicate = await createRequest(server, community, { reporterId: neighbor.id });
    await server.call(manager, "closeRequest", {
      requestId: duplicate.id,
      reason: "Already reported.",
      duplicateOfId: requestId,
    });
    const readLastNotification = async () => (await server.listNotifications(neighbor)).at(-1);
    return { ...arranged, duplicateId: duplicate.id, readLastNotification };
  }

  it("is marked fixed with its original, and its reporter is told", async () => {
    const { server, manager, requestId, duplicateId, readLastNotification } =
      await arrangeDuplicate();

    await server.call(manager, "closeRequest", { requestId, reason: "Repaired", isFixed: true });

    expect((await server.read("requests", duplicateId)).closedAsFixed).toBe(true);
    expect(await readLastNotification()).toMatchObject({
      title: "The problem you reported is fixed",
      target: { id: duplicateId },
    });
  });

  it("follows its original when that is closed as a duplicate too", async () => {
    const { server, community, manager, requestId, duplicateId } = await arrangeDuplicate();
    const { id: firstId } = await createRequest(server, community);

    await server.call(manager, "closeRequest", { requestId, reason, duplicateOfId: firstId });

    expect((await server.read("requests", firstId)).duplicates).toMatchObject([
      { requestId: duplicateId },
      { requestId },
    ]);
  });

  it("has its reporter told when the original is rejected", async () => {
    const { server, manager, requestId, readLastNotification } = await arrangeDuplicate();

    await server.call(manager, "rejectRequest", { requestId, reason });

    expect((await readLastNotification()).title).toBe("Closed without a repair");
  });

  it("cannot name a request of another organization", async () => {
    const { server, manager, requestId } = await arrangeRequest();
    const foreignRequest = await createRequest(server, await createCommunity(server));

    await expectRefusal(
      server.call(manager, "closeRequest", { requestId, reason, duplicateOfId: foreignRequest.id }),
      "not_found",
    );
  });

  it("cannot name a closed request", async () => {
    const { server, manager, requestId, duplicateId } = await arrangeDuplicate();

    await expectRefusal(
      server.call(manager, "closeRequest", { requestId, reason, duplicateOfId: duplicateId }),
      "invalid_status",
    );
  });

  it("cannot name itself", async () => {
    const { server, manager, requestId } = await arrangeRequest();

    await expectRefusal(
      server.call(manager, "closeRequest", { requestId, reason, duplicateOfId: requestId }),
      "invalid_input",
    );
  });
});
