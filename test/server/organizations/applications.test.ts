import { describe, expect, it } from "vitest";
import {
  APPLICATION,
  approveApplication,
  createApplication,
  DECLINE_REASON,
  declineApplication,
} from "../../factories/organizations";
import { createUser } from "../../factories/people";
import { AMBIGUOUS_ADDRESS, OUTAGE_ADDRESS, UNKNOWN_ADDRESS } from "../../fakes/fakeGeocoder";
import type { TestServer } from "../../support/testServer";
import { createTestServer, expectRefusal } from "../support";

async function listIds(server: TestServer, collectionId: string) {
  return (await server.firestore.collection(collectionId).get()).docs.map(({ id }) => id);
}

describe("submitApplication", () => {
  it("creates a pending organization and a property at the server's own coordinates", async () => {
    const server = createTestServer();
    const applicant = await createUser(server, "manager");
    const input = { ...APPLICATION, lat: 0, status: "approved" };

    const { orgId, propertyId } = await server.call(applicant, "submitApplication", input);

    expect(await server.read("organizations", orgId)).toMatchObject({
      status: "pending",
      managerIds: [],
    });
    expect(await server.read("properties", propertyId)).toMatchObject({ orgId, lat: 30.2672 });
  });

  it.each([
    [UNKNOWN_ADDRESS, "address_not_found"],
    [AMBIGUOUS_ADDRESS, "address_ambiguous"],
    [OUTAGE_ADDRESS, "service_unavailable"],
  ])("refuses %j with %s and creates nothing", async (address, reason) => {
    const server = createTestServer();
    const applicant = await createUser(server, "manager");

    await expectRefusal(
      server.call(applicant, "submitApplication", { ...APPLICATION, address }),
      reason,
    );

    expect(await listIds(server, "organizations")).toEqual([]);
  });

  it("creates one application for simultaneous taps", async () => {
    const server = createTestServer();
    const applicant = await createUser(server, "manager");
    const submitApplication = () => server.call(applicant, "submitApplication", APPLICATION);

    const [first, second] = await Promise.all([submitApplication(), submitApplication()]);

    expect(second).toEqual(first);
    expect(await listIds(server, "organizations")).toEqual([first.orgId]);
  });

  it("returns the first result for a repeated operationId during a geocoder outage", async () => {
    const server = createTestServer();
    const applicant = await createUser(server, "manager");
    const input = { ...APPLICATION, operationId: "first" };
    const result = await server.call(applicant, "submitApplication", input);
    server.services.geocoder = { findMatches: () => Promise.reject(new Error("Unreachable")) };

    expect(await server.call(applicant, "submitApplication", input)).toEqual(result);
  });

  it("returns the first result for a repeated operationId, even after a decline", async () => {
    const server = createTestServer();
    const applicant = await createUser(server, "manager");
    const input = { ...APPLICATION, operationId: "first" };
    const result = await server.call(applicant, "submitApplication", input);
    await declineApplication(server, result.orgId);

    expect(await server.call(applicant, "submitApplication", input)).toEqual(result);
  });

  it("refuses a different application while one is pending", async () => {
    const server = createTestServer();
    const { applicant } = await createApplication(server);

    await expectRefusal(
      server.call(applicant, "submitApplication", { ...APPLICATION, name: "Another HOA" }),
      "invalid_status",
    );
  });

  it("creates fresh records after a decline and leaves no property behind", async () => {
    const server = createTestServer();
    const { applicant, orgId: previousOrgId } = await createApplication(server);
    await declineApplication(server, previousOrgId);

    const { orgId, propertyId } = await server.call(applicant, "submitApplication", APPLICATION);

    expect(await server.read("organizations", orgId)).toMatchObject({
      status: "pending",
      previousOrgId,
    });
    expect(await listIds(server, "properties")).toEqual([propertyId]);
  });
});

describe("reviewApplication", () => {
  it("makes an approved applicant the first manager", async () => {
    const server = createTestServer();
    const { applicant, orgId } = await createApplication(server);

    await approveApplication(server, orgId);

    expect(await server.read("organizations", orgId)).toMatchObject({
      status: "approved",
      managerIds: [applicant.id],
    });
    expect((await server.read("memberships", `${orgId}_${applicant.id}`)).role).toBe("manager");
  });

  it("hides the applicant's e-mail address from future residents", async () => {
    const server = createTestServer();
    const { orgId } = await createApplication(server);

    await approveApplication(server, orgId);

    expect(await server.read("organizations", orgId)).not.toHaveProperty("applicantEmail");
  });

  it("notifies the applicant once when it is repeated", async () => {
    const server = createTestServer();
    const { applicant, orgId } = await createApplication(server);

    await approveApplication(server, orgId);
    const notifications = await server.listNotifications(applicant);
    await approveApplication(server, orgId);

    expect(notifications).toMatchObject([{ title: "Juniper Ridge HOA is approved" }]);
    expect(await server.listNotifications(applicant)).toEqual(notifications);
  });

  it("records the reason of a decline", async () => {
    const server = createTestServer();
    const { orgId } = await createApplication(server);

    await declineApplication(server, orgId);

    expect(await server.read("organizations", orgId)).toMatchObject({
      status: "declined",
      declineReason: DECLINE_REASON,
    });
  });

  it("declines without a reason", async () => {
    const server = createTestServer();
    const { orgId } = await createApplication(server);
    const admin = { id: "admin", isPlatformAdmin: true };

    await server.call(admin, "reviewApplication", { orgId, decision: "declined" });

    expect(await server.read("organizations", orgId)).toMatchObject({
      status: "declined",
      declineReason: null,
    });
  });

  it("refuses to approve a declined application", async () => {
    const server = createTestServer();
    const { orgId } = await createApplication(server);
    await declineApplication(server, orgId);

    await expectRefusal(approveApplication(server, orgId), "invalid_status");
  });
});

describe("an applicant", () => {
  it.each(["pending", "declined"])("cannot invite anyone while %s", async (status) => {
    const server = createTestServer();
    const { applicant, orgId, propertyId } = await createApplication(server);
    if (status === "declined") await declineApplication(server, orgId);

    await expectRefusal(
      server.call(applicant, "createInviteCode", { orgId, propertyId, role: "member" }),
      "forbidden",
    );
  });

  it("withdraws a pending application, which leaves no record", async () => {
    const server = createTestServer();
    const { applicant, orgId } = await createApplication(server);

    await server.call(applicant, "closeApplication", { orgId });

    expect(await listIds(server, "organizations")).toEqual([]);
    expect(await listIds(server, "properties")).toEqual([]);
  });

  it("keeps an approved organization when closing its status screen", async () => {
    const server = createTestServer();
    const { applicant, orgId } = await createApplication(server);
    await approveApplication(server, orgId);

    await server.call(applicant, "closeApplication", { orgId });

    expect(await listIds(server, "organizations")).toEqual([orgId]);
    expect((await server.read("users", applicant.id)).applicationOrgId).toBeNull();
  });
});
