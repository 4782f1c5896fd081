import { describe, expect, it } from "vitest";
import { createInviteCode } from "../../factories/organizations";
import { addManager, createCommunity, createProperty, createUser } from "../../factories/people";
import type { Caller } from "../../support/testServer";
import { createTestServer, expectRefusal } from "../support";

const DAY_MS = 86_400_000;

async function createFixture() {
  const server = createTestServer();
  const community = await createCommunity(server);
  const orgId = community.organization.id;
  return {
    ...community,
    server,
    orgId,
    newcomer: await createUser(server, "member", { displayName: "Sam Okafor" }),
    createCode: (role: "member" | "manager") => createInviteCode(server, community, role),
    joinWithCode: (user: Caller, code: string, unit?: string) =>
      server.call(user, "joinOrganization", { code, unit }),
    readMembership: (user: Caller) => server.read("memberships", `${orgId}_${user.id}`),
  };
}

describe("createInviteCode", () => {
  it("returns the same code for a repeated operationId", async () => {
    const { server, orgId, manager } = await createFixture();
    const input = { orgId, role: "manager", operationId: "first" } as const;

    const result = await server.call(manager, "createInviteCode", input);

    expect(await server.call(manager, "createInviteCode", input)).toEqual(result);
  });

  it("uses the only property when none is named", async () => {
    const { server, orgId, property, manager } = await createFixture();

    const { code } = await server.call(manager, "createInviteCode", { orgId, role: "member" });

    expect((await server.read("inviteCodes", code)).propertyId).toBe(property.id);
  });

  it("needs a property when there are several", async () => {
    const { server, orgId, manager } = await createFixture();
    await createProperty(server, orgId);

    await expectRefusal(
      server.call(manager, "createInviteCode", { orgId, role: "member" }),
      "invalid_input",
    );
  });

  it("refuses another organization's property", async () => {
    const { server, orgId, manager } = await createFixture();
    const { id: propertyId } = await createProperty(server, "other");

    await expectRefusal(
      server.call(manager, "createInviteCode", { orgId, role: "member", propertyId }),
      "forbidden",
    );
  });
});

describe("a resident's code", () => {
  it("shows the community's name before joining", async () => {
    const { server, newcomer, createCode, readMembership } = await createFixture();

    const preview = await server.call(newcomer, "previewInviteCode", {
      code: await createCode("member"),
    });

    expect(preview).toMatchObject({ orgName: "Maple Court HOA", propertyName: "Maple Court" });
    expect(await readMembership(newcomer)).toBeUndefined();
  });

  it("admits a newcomer who pastes it with spaces, a dash and in lower case", async () => {
    const { property, newcomer, createCode, joinWithCode, readMembership } = await createFixture();
    const code = (await createCode("member")).toLowerCase();

    await joinWithCode(newcomer, ` ${code.slice(0, 5)}-${code.slice(5)} `, "Apt 12-A");

    expect(await readMembership(newcomer)).toMatchObject({
      role: "member",
      propertyId: property.id,
      unit: "Apt 12-A",
      unitKey: "12a",
    });
  });

  it.each([undefined, " ", "#"])("refuses the unit %j", async (unit) => {
    const { newcomer, createCode, joinWithCode } = await createFixture();

    await expectRefusal(joinWithCode(newcomer, await createCode("member"), unit), "invalid_input");
  });

  it("tells the managers once when someone joins an occupied unit", async () => {
    const { server, manager, newcomer, createCode, joinWithCode } = await createFixture();
    const code = await createCode("member");

    await joinWithCode(newcomer, code, "apt 4b");
    await joinWithCode(newcomer, code, "apt 4b");

    expect(await server.listNotifications(manager)).toMatchObject([
      { title: "Sam Okafor joined an occupied unit" },
    ]);
  });

  it("tells nobody about a vacant unit", async () => {
    const { server, manager, newcomer, createCode, joinWithCode } = await createFixture();

    await joinWithCode(newcomer, await createCode("member"), "9Z");

    expect(await server.listNotifications(manager)).toEqual([]);
  });

  it("does not let a member move themselves to another unit", async () => {
    const { member, createCode, joinWithCode, readMembership } = await createFixture();

    await joinWithCode(member, await createCode("member"), "9Z");

    expect((await readMembership(member)).unit).toBe("4B");
  });

  it("gives a manager a unit and does not lower their role", async () => {
    const { manager, createCode, joinWithCode, readMembership } = await createFixture();

    await joinWithCode(manager, await createCode("member"), "9C");

    expect(await readMembership(manager)).toMatchObject({ role: "manager", unit: "9C" });
  });

  it("admits nobody once it is revoked", async () => {
    const { server, manager, newcomer, createCode, joinWithCode } = await createFixture();
    const code = await createCode("member");

    await server.call(manager, "revokeInviteCode", { code });

    await expectRefusal(joinWithCode(newcomer, code, "1A"), "invalid_invite_code");
  });

  it("does not readmit someone who was removed after it was created", async () => {
    const { server, orgId, manager, member, createCode, joinWithCode } = await createFixture();
    const code = await createCode("member");

    await server.call(manager, "removeMembership", { orgId, userId: member.id });

    await expectRefusal(joinWithCode(member, code, "4B"), "invalid_invite_code");
  });

  it("readmits someone who was removed before it was created", async () => {
    const { server, orgId, manager, member, createCode, joinWithCode } = await createFixture();
    await server.call(manager, "removeMembership", { orgId, userId: member.id });
    server.setTime(Date.now() + DAY_MS);

    expect(await joinWithCode(member, await createCode("member"), "4B")).toEqual({ orgId });
  });
});

describe("a manager's code", () => {
  it("promotes a member, who keeps their unit", async () => {
    const { server, orgId, manager, member, createCode, joinWithCode, readMembership } =
      await createFixture();

    await joinWithCode(member, await createCode("manager"));

    expect(await readMembership(member)).toMatchObject({ role: "manager", unit: "4B" });
    expect((await server.read("organizations", orgId)).managerIds).toEqual([manager.id, member.id]);
  });

  it("admits one of two people who use it at the same moment", async () => {
    const { member, newcomer, createCode, joinWithCode } = await createFixture();
    const code = await createCode("manager");

    const results = await Promise.allSettled([
      joinWithCode(member, code),
      joinWithCode(newcomer, code),
    ]);

    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
      { reason: { details: { reason: "invalid_invite_code" } } },
    ]);
  });

  it("can be repeated by the person who used it", async () => {
    const { orgId, newcomer, createCode, joinWithCode } = await createFixture();
    const code = await createCode("manager");
    await joinWithCode(newcomer, code);

    expect(await joinWithCode(newcomer, code)).toEqual({ orgId });
  });

  it("expires after 7 days", async () => {
    const { server, newcomer, createCode, joinWithCode } = await createFixture();
    const code = await createCode("manager");

    server.setTime(Date.now() + 8 * DAY_MS);

    await expectRefusal(joinWithCode(newcomer, code), "invalid_invite_code");
  });

  it("ends with the membership of the manager who created it", async () => {
    const { server, orgId, manager, newcomer, createCode, joinWithCode } = await createFixture();
    const code = await createCode("manager");

    await server.call(await addManager(server, orgId), "removeMembership", {
      orgId,
      userId: manager.id,
    });

    await expectRefusal(joinWithCode(newcomer, code), "invalid_invite_code");
  });
});

it("after 20 wrong codes in an hour, even a right one is refused", async () => {
  const { server, newcomer, createCode, joinWithCode } = await createFixture();
  server.setTime(Date.now());
  const code = await createCode("member");
  for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
    await expectRefusal(
      joinWithCode(newcomer, `WRONG${attemptIndex}`, "1A"),
      "invalid_invite_code",
    );
  }

  await expectRefusal(joinWithCode(newcomer, code, "1A"), "rate_limited");
});
