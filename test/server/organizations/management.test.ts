import { describe, expect, it } from "vitest";
import { createOffers } from "../../factories/dispatch";
import {
  addManager,
  createCommunity,
  createProperty,
  createProvider,
} from "../../factories/people";
import type { Caller } from "../../support/testServer";
import { createTestServer, expectRefusal } from "../support";

async function createFixture(organizationFields = {}) {
  const server = createTestServer();
  const community = await createCommunity(server, organizationFields);
  const { organization, property, manager } = community;
  const orgId = organization.id;
  const propertyInput = {
    orgId,
    propertyId: property.id,
    name: property.name,
    address: property.address,
  };
  return {
    ...community,
    community,
    server,
    orgId,
    saveProperty: (fields: object) =>
      server.call(manager, "saveProperty", { ...propertyInput, ...fields }),
    removeMembership: (caller: Caller, user: Caller) =>
      server.call(caller, "removeMembership", { orgId, userId: user.id }),
    readMembership: (user: Caller) => server.read("memberships", `${orgId}_${user.id}`),
  };
}

describe("saveProperty", () => {
  it("adds a property at its geocoded address", async () => {
    const { server, orgId, saveProperty } = await createFixture();

    await saveProperty({ propertyId: "cedar", name: "Cedar Row", address: "75 Cedar Row, Austin" });

    expect(await server.read("properties", "cedar")).toMatchObject({
      orgId,
      placeId: "fake:75 Cedar Row, Austin",
      timeZone: "America/Chicago",
      selfInspectionEnabled: false,
    });
  });

  it("keeps the point and the inspection settings when the address is unchanged", async () => {
    const { server, orgId, saveProperty } = await createFixture();
    const property = await createProperty(server, orgId, { selfInspectionEnabled: true });

    await saveProperty({ propertyId: property.id, name: "Renamed" });

    expect(await server.read("properties", property.id)).toEqual({ ...property, name: "Renamed" });
  });

  it("refuses to take over another organization's property", async () => {
    const { server, saveProperty } = await createFixture();
    const { id: propertyId } = await createProperty(server, "other");

    await expectRefusal(saveProperty({ propertyId }), "forbidden");
  });

  it("refuses a maintenance contact who is not a manager", async () => {
    const { member, saveProperty } = await createFixture();

    await expectRefusal(saveProperty({ maintenanceContactId: member.id }), "invalid_input");
  });
});

describe("updateOrganization", () => {
  const settings = { name: "Maple Court", officePhone: "512-555-0100", currency: "CAD" } as const;

  it("stores the name, phone numbers and currency", async () => {
    const { server, orgId, manager } = await createFixture();

    await server.call(manager, "updateOrganization", { orgId, ...settings });

    expect(await server.read("organizations", orgId)).toMatchObject(settings);
  });

  it("refuses another currency while an offer is out in the current one", async () => {
    const { server, community, orgId, property, manager } = await createFixture();
    await createOffers(server, community, [await createProvider(server, property)]);

    await expectRefusal(
      server.call(manager, "updateOrganization", { orgId, ...settings }),
      "currency_locked",
    );
  });

  it("refuses another currency after the first invoice", async () => {
    const { server, orgId, manager } = await createFixture({ hasInvoices: true });

    await expectRefusal(
      server.call(manager, "updateOrganization", { orgId, ...settings }),
      "currency_locked",
    );
  });
});

describe("updateMembershipUnit", () => {
  it("moves a member to another property and unit", async () => {
    const { server, orgId, manager, member, readMembership } = await createFixture();
    const { id: propertyId } = await createProperty(server, orgId);

    await server.call(manager, "updateMembershipUnit", {
      orgId,
      userId: member.id,
      propertyId,
      unit: "#07",
    });

    expect(await readMembership(member)).toMatchObject({ propertyId, unit: "#07", unitKey: "7" });
  });

  it("does not leave a member without a unit", async () => {
    const { server, orgId, manager, member } = await createFixture();

    await expectRefusal(
      server.call(manager, "updateMembershipUnit", { orgId, userId: member.id }),
      "invalid_input",
    );
  });

  it("does not let a member change their own unit", async () => {
    const { server, orgId, property, member } = await createFixture();
    const input = { orgId, userId: member.id, propertyId: property.id, unit: "9Z" };

    await expectRefusal(server.call(member, "updateMembershipUnit", input), "forbidden");
  });

  it("refuses another organization's property", async () => {
    const { server, orgId, manager, member } = await createFixture();
    const { id: propertyId } = await createProperty(server, "other");
    const input = { orgId, userId: member.id, propertyId, unit: "1" };

    await expectRefusal(server.call(manager, "updateMembershipUnit", input), "forbidden");
  });
});

describe("removeMembership", () => {
  it("deletes the membership and records the removal for the person to see", async () => {
    const { server, orgId, manager, member, removeMembership, readMembership } =
      await createFixture();

    await removeMembership(manager, member);

    expect(await readMembership(member)).toBeUndefined();
    expect((await server.read("users", member.id)).removals[orgId]).toMatchObject({
      orgName: "Maple Court HOA",
      isVoluntary: false,
    });
  });

  it("lets a member leave, and repeat the call", async () => {
    const { member, removeMembership, readMembership } = await createFixture();

    await removeMembership(member, member);
    await removeMembership(member, member);

    expect(await readMembership(member)).toBeUndefined();
  });

  it("ends a removed applicant's access to the organization", async () => {
    const { server, orgId, manager, removeMembership } = await createFixture();
    const successor = await addManager(server, orgId);

    await removeMembership(successor, manager);

    expect(await server.read("organizations", orgId)).toMatchObject({
      applicantId: null,
      managerIds: [successor.id],
    });
  });

  it("clears the removed manager as a maintenance contact in this organization only", async () => {
    const { server, orgId, manager, removeMembership } = await createFixture();
    const contact = await addManager(server, orgId);
    const fields = { maintenanceContactId: contact.id };
    const ownProperty = await createProperty(server, orgId, fields);
    const otherProperty = await createProperty(server, "other", fields);

    await removeMembership(manager, contact);

    expect((await server.read("properties", ownProperty.id)).maintenanceContactId).toBeNull();
    expect(await server.read("properties", otherProperty.id)).toMatchObject(fields);
  });

  it("refuses to remove the last manager", async () => {
    const { manager, removeMembership } = await createFixture();

    await expectRefusal(removeMembership(manager, manager), "last_manager");
  });

  it("keeps one manager when two remove each other at the same moment", async () => {
    const { server, orgId, manager, removeMembership } = await createFixture();
    const other = await addManager(server, orgId);

    await Promise.allSettled([removeMembership(manager, other), removeMembership(other, manager)]);

    expect((await server.read("organizations", orgId)).managerIds).toHaveLength(1);
  });
});
