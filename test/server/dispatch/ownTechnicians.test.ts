import { getProviderRelationId } from "@commonkeep/domain/dispatch/documents";
import { formatInviteCode } from "@commonkeep/domain/organizations/inviteCodes";
import { expect, it } from "vitest";
import { createCommunity, createProvider } from "../../factories/people";
import { createTestServer, expectRefusal } from "../support";
import { expectNoWrites, expectRefusalWithoutWrites } from "./writeAssertions";

async function setUpInvite() {
  const server = createTestServer();
  const { organization, property, manager } = await createCommunity(server);
  const provider = await createProvider(server, property);
  const orgId = organization.id;
  const { code } = await server.call(manager, "getTechnicianInviteCode", { orgId });
  return {
    server,
    manager,
    code,
    orgId,
    parties: { orgId, providerId: provider.id },
    redeemCode: (text: string) => server.call(provider, "redeemTechnicianInvite", { code: text }),
    readRelation: () => server.read("providerRelations", getProviderRelationId(orgId, provider.id)),
  };
}

it("a provider who enters the code as pasted becomes preferred, and the manager is told", async () => {
  const { server, manager, code, redeemCode, readRelation } = await setUpInvite();

  await redeemCode(` ${formatInviteCode(code).toLowerCase()} `);

  expect(await readRelation()).toMatchObject({
    isPreferred: true,
    businessName: "Ortega Plumbing",
  });
  expect(await server.listNotifications(manager)).toHaveLength(1);
});

it("entering the code again changes nothing", async () => {
  const { server, code, redeemCode } = await setUpInvite();
  await redeemCode(code);

  await expectNoWrites(server, () => redeemCode(code));
});

it("a replaced code stops working", async () => {
  const { server, manager, orgId, code, redeemCode } = await setUpInvite();

  await server.call(manager, "getTechnicianInviteCode", { orgId, replacedCode: code });

  await expectRefusalWithoutWrites(server, "invalid_technician_code", () => redeemCode(code));
});

it("repeating a replacement returns the same new code", async () => {
  const { server, manager, orgId, code } = await setUpInvite();
  const replaceCode = () =>
    server.call(manager, "getTechnicianInviteCode", { orgId, replacedCode: code });

  expect(await replaceCode()).toEqual(await replaceCode());
});

it("a blocked provider cannot use the code", async () => {
  const { server, manager, parties, code, redeemCode } = await setUpInvite();
  await server.call(manager, "setProviderBlocked", { ...parties, isBlocked: true });

  await expectRefusalWithoutWrites(server, "invalid_technician_code", () => redeemCode(code));
});

it("a provider gets 20 attempts per hour", async () => {
  const { server, code, redeemCode } = await setUpInvite();
  server.setTime("2027-03-01T12:00:00Z");
  for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++)
    await expectRefusal(redeemCode("WRONG"), "invalid_technician_code");

  await expectRefusal(redeemCode(code), "rate_limited");
});

it("marking a provider as preferred keeps a block", async () => {
  const { server, manager, parties, readRelation } = await setUpInvite();
  await server.call(manager, "setProviderBlocked", { ...parties, isBlocked: true });

  await server.call(manager, "setProviderPreferred", { ...parties, isPreferred: true });

  expect(await readRelation()).toMatchObject({ isPreferred: true, isBlockedByOrganization: true });
});

it("the notification of a joined technician opens the organization's technicians", async () => {
  const { server, manager, code, orgId, redeemCode } = await setUpInvite();

  await redeemCode(code);

  expect(await server.listNotifications(manager)).toMatchObject([
    { target: { type: "technicians", id: orgId } },
  ]);
});
