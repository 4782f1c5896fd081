import { describe, expect, it } from "vitest";
import { createRequest } from "../../factories/maintenance";
import { addManager, addMember } from "../../factories/people";
import { expectRefusal } from "../support";
import { arrangeRequest } from "./arrangeRequest";

const REASON = "This is the owner's responsibility.";

describe("approveRequest", () => {
  it("makes a diagnosed request wait for dispatch and records who approved it", async () => {
    const { server, manager, requestId, readRequest } = await arrangeRequest();

    await server.call(manager, "approveRequest", { requestId });

    const request = await readRequest();
    expect(request).toMatchObject({ status: "approved", pendingAction: "dispatch" });
    expect(request.timeline.at(-1)).toMatchObject({
      event: "approved",
      actorName: manager.displayName,
    });
  });

  it("notifies the resident for whom a manager filed the request", async () => {
    const { server, community, manager, property } = await arrangeRequest();
    const resident = await addMember(server, property, { unit: "7A" });
    const { id: requestId } = await createRequest(server, community, {
      reporterId: manager.id,
      residentId: resident.id,
    });

    await server.call(manager, "approveRequest", { requestId });

    expect(await server.listNotifications(resident)).toMatchObject([
      { title: "Your request was approved", target: { type: "request", id: requestId } },
    ]);
  });

  it("changes nothing when it is repeated", async () => {
    const { server, manager, requestId, readRequest } = await arrangeRequest();
    await server.call(manager, "approveRequest", { requestId });
    const firstResult = await readRequest();

    await server.call(manager, "approveRequest", { requestId });

    expect(await readRequest()).toEqual(firstResult);
  });

  it.each(["submitted", "rejected", "closed"])("refuses a %s request", async (status) => {
    const { server, manager, requestId } = await arrangeRequest({ status });

    await expectRefusal(server.call(manager, "approveRequest", { requestId }), "invalid_status");
  });

  it("refuses an unknown request", async () => {
    const { server, manager } = await arrangeRequest();

    await expectRefusal(server.call(manager, "approveRequest", { requestId: "none" }), "not_found");
  });
});

describe("rejectRequest", () => {
  it.each(["submitted", "diagnosed"])("ends a %s request with the reason", async (status) => {
    const { server, manager, requestId, readRequest } = await arrangeRequest({ status });

    await server.call(manager, "rejectRequest", { requestId, reason: ` ${REASON} ` });

    expect(await readRequest()).toMatchObject({
      status: "rejected",
      rejectReason: REASON,
      pendingAction: null,
    });
  });

  it("tells the resident the reason once, however often it is called", async () => {
    const { server, manager, member, requestId } = await arrangeRequest();
    await server.call(manager, "rejectRequest", { requestId, reason: REASON });
    const notifications = await server.listNotifications(member);

    await server.call(manager, "rejectRequest", { requestId, reason: REASON });

    expect(notifications).toMatchObject([{ body: expect.stringContaining(REASON) }]);
    expect(await server.listNotifications(member)).toEqual(notifications);
  });

  it("refuses a reason of fewer than 5 characters", async () => {
    const { server, manager, requestId } = await arrangeRequest();

    await expectRefusal(
      server.call(manager, "rejectRequest", { requestId, reason: "  No.   " }),
      "invalid_input",
    );
  });

  it("refuses an approved request", async () => {
    const { server, manager, requestId } = await arrangeRequest({ status: "approved" });

    await expectRefusal(
      server.call(manager, "rejectRequest", { requestId, reason: REASON }),
      "invalid_status",
    );
  });

  it("lets only one of two managers win when one approves and the other rejects", async () => {
    const { server, manager, member, organization, requestId } = await arrangeRequest();
    const secondManager = await addManager(server, organization.id);

    const results = await Promise.allSettled([
      server.call(manager, "approveRequest", { requestId }),
      server.call(secondManager, "rejectRequest", { requestId, reason: REASON }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    expect(await server.listNotifications(member)).toHaveLength(1);
  });
});

describe("handleRequestExternally", () => {
  const HANDLING = { handlerName: "Joe, our super", visitAt: "2027-07-10T19:00:00Z" };

  it("records who and when, and takes the request out of the manager's queue", async () => {
    const { server, manager, requestId, readRequest } = await arrangeRequest({
      status: "approved",
    });

    await server.call(manager, "handleRequestExternally", { requestId, ...HANDLING });

    expect(await readRequest()).toMatchObject({
      status: "approved",
      pendingAction: null,
      externalHandling: { handlerName: HANDLING.handlerName, visitAt: new Date(HANDLING.visitAt) },
    });
  });

  it("tells the resident once, in the property's time zone", async () => {
    const { server, manager, member, requestId } = await arrangeRequest({ status: "approved" });

    await server.call(manager, "handleRequestExternally", { requestId, ...HANDLING });
    await server.call(manager, "handleRequestExternally", { requestId, ...HANDLING });

    expect(await server.listNotifications(member)).toMatchObject([
      { body: "Kitchen sink leak: handled by Joe, our super on Sat, Jul 10 at 2:00 PM." },
    ]);
  });

  it.each(["diagnosed", "dispatched", "closed"])("refuses a %s request", async (status) => {
    const { server, manager, requestId } = await arrangeRequest({ status });

    await expectRefusal(
      server.call(manager, "handleRequestExternally", { requestId, ...HANDLING }),
      "invalid_status",
    );
  });
});
