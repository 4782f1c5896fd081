import { applyInspectionSettings } from "@commonkeep/functions/inspections/applyInspectionSettings";
import { followUnitOccupants } from "@commonkeep/functions/inspections/followUnitOccupants";
import { startInspectionRounds } from "@commonkeep/functions/inspections/startInspectionRounds";
import { syncInspections } from "@commonkeep/functions/inspections/syncInspections";
import { describe, expect, it } from "vitest";
import {
  createDueInspection,
  createSubmittedInspection,
  listInspections,
} from "../../factories/inspections";
import { addMember, createCommunity, createProperty, type Community } from "../../factories/people";
import type { Caller, TestServer } from "../../support/testServer";
import { expectRefusal } from "../support";
import { setUpLandlord } from "./support";

/** 180 days after the first round, at 10:00 local time. */
const SECOND_ROUND_TIME = "2027-08-28T10:00:00-05:00";

async function updateSettings(
  server: TestServer,
  { manager, property }: Community,
  selfInspectionEnabled: boolean,
  inspectionIntervalDays?: number,
) {
  const propertyId = property.id;
  const before = await server.read("properties", propertyId);
  const input = { propertyId, selfInspectionEnabled, inspectionIntervalDays };
  await server.call(manager, "updateInspectionSettings", input);
  const after = await server.read("properties", propertyId);
  await applyInspectionSettings.run({ params: { propertyId }, before, after }, server);
}

async function moveIn(server: TestServer, { property }: Community, unit: string) {
  const tenant = await addMember(server, property, { unit });
  const after = await server.read("memberships", `${property.orgId}_${tenant.id}`);
  await followUnitOccupants.run({ params: {}, before: undefined, after }, server);
  return tenant;
}

async function moveOut(server: TestServer, { property }: Community, tenant: Caller) {
  const before = await server.read("memberships", `${property.orgId}_${tenant.id}`);
  await server.firestore.doc(`memberships/${before.id}`).delete();
  await followUnitOccupants.run({ params: {}, before, after: undefined }, server);
}

describe("turning inspections on", () => {
  it("an association's manager is refused", async () => {
    const { server } = await setUpLandlord();
    const association = await createCommunity(server, { type: "association" });

    await expectRefusal(updateSettings(server, association, true), "forbidden");
  });

  it("each occupied unit gets one inspection, however its tenants spell the unit", async () => {
    const { server, community, property, member } = await setUpLandlord();
    const roommate = await addMember(server, property, { unit: "Apt 4-b" });
    await addMember(server, property, { unit: "7A" });

    await updateSettings(server, community, true);

    const inspections = await listInspections(server, property);
    expect(inspections).toMatchObject([
      { unitKey: "4b", status: "due", dueAt: "2027-03-15" },
      { unitKey: "7a", status: "due", dueAt: "2027-03-15" },
    ]);
    expect(inspections[0].memberIds.sort()).toEqual([member.id, roommate.id].sort());
  });

  it("the tenant is told the due date", async () => {
    const { server, community, member } = await setUpLandlord();

    await updateSettings(server, community, true);

    expect(await server.listNotifications(member)).toMatchObject([
      { body: expect.stringContaining("Monday, Mar 15"), target: { type: "inspection" } },
    ]);
  });

  it("another property of the company is unchanged", async () => {
    const { server, community, organization } = await setUpLandlord();
    const otherProperty = await createProperty(server, organization.id);
    await addMember(server, otherProperty);

    await updateSettings(server, community, true);

    expect(await server.read("properties", otherProperty.id)).toEqual(otherProperty);
    expect(await listInspections(server, otherProperty)).toEqual([]);
  });

  it("simultaneous runs of the trigger issue once", async () => {
    const { server, manager, property } = await setUpLandlord();
    const input = { propertyId: property.id, selfInspectionEnabled: true };
    await server.call(manager, "updateInspectionSettings", input);

    await Promise.all([syncInspections(server, property.id), syncInspections(server, property.id)]);

    expect(await listInspections(server, property)).toHaveLength(1);
  });

  it("a property with more units than one transaction takes is fully covered", async () => {
    const { server, community, property } = await setUpLandlord();
    await Promise.all(
      Array.from({ length: 210 }, (_, index) => addMember(server, property, { unit: `${index}` })),
    );

    await updateSettings(server, community, true);

    expect(await listInspections(server, property)).toHaveLength(211);
    expect((await server.read("inspectionSchedules", property.id)).unitCount).toBe(211);
  });
});

describe("turning inspections off", () => {
  it("due inspections are withdrawn and submitted ones kept", async () => {
    const { server, community, property } = await setUpLandlord();
    await addMember(server, property, { unit: "7A" });
    await createSubmittedInspection(server, community);

    await updateSettings(server, community, false);

    expect(await listInspections(server, property)).toMatchObject([{ status: "submitted" }]);
    expect(await server.read("inspectionSchedules", property.id)).toMatchObject({
      nextRoundAt: null,
      unitCount: 1,
      submittedCount: 1,
    });
  });

  it("turning them on again does not ask a tenant who has submitted in this round", async () => {
    const { server, community, property } = await setUpLandlord();
    await createSubmittedInspection(server, community);

    await updateSettings(server, community, false);
    await updateSettings(server, community, true);

    expect(await listInspections(server, property)).toMatchObject([{ status: "submitted" }]);
  });
});

describe("the next round", () => {
  it("nothing is issued before the interval has passed", async () => {
    const { server, community, property } = await setUpLandlord();
    await createSubmittedInspection(server, community);

    server.setTime("2027-08-28T09:59:00-05:00");
    await startInspectionRounds.run(server);

    expect(await listInspections(server, property)).toHaveLength(1);
  });

  it("the job issues the next inspection once, and keeps the last as history", async () => {
    const { server, community, property } = await setUpLandlord();
    await createSubmittedInspection(server, community);

    server.setTime(SECOND_ROUND_TIME);
    await startInspectionRounds.run(server);
    await startInspectionRounds.run(server);

    expect(await listInspections(server, property)).toMatchObject([
      { status: "submitted", isCurrent: false },
      { status: "due", isCurrent: true, dueAt: "2027-09-11" },
    ]);
    expect(await server.read("inspectionSchedules", property.id)).toMatchObject({
      unitCount: 1,
      submittedCount: 0,
    });
  });

  it("a tenant who is still overdue gets no second inspection", async () => {
    const { server, community, property } = await setUpLandlord();
    await createDueInspection(server, community);

    server.setTime(SECOND_ROUND_TIME);
    await startInspectionRounds.run(server);

    expect(await listInspections(server, property)).toMatchObject([{ dueAt: "2027-03-15" }]);
  });

  it("a tenant who is still overdue is reminded when the round starts", async () => {
    const { server, community, member } = await setUpLandlord();
    await createDueInspection(server, community);

    server.setTime(SECOND_ROUND_TIME);
    await startInspectionRounds.run(server);

    expect((await server.listNotifications(member)).slice(1)).toMatchObject([
      { title: "Your home inspection is overdue" },
    ]);
  });

  it("a new interval moves the next round", async () => {
    const { server, community, property } = await setUpLandlord();
    await updateSettings(server, community, true);

    await updateSettings(server, community, true, 30);

    expect((await server.read("inspectionSchedules", property.id)).nextRoundAt).toEqual(
      new Date("2027-03-31T10:00:00-05:00"),
    );
  });
});

describe("changes of occupant", () => {
  it("a tenant who joins later gets an inspection with two weeks of their own", async () => {
    const { server, community, property } = await setUpLandlord();
    await createDueInspection(server, community);

    server.setTime("2027-04-01T12:00:00-05:00");
    const tenant = await moveIn(server, community, "7A");

    expect((await listInspections(server, property))[1]).toMatchObject({
      memberIds: [tenant.id],
      dueAt: "2027-04-15",
    });
  });

  it("a roommate shares the inspection that is still due", async () => {
    const { server, community, property } = await setUpLandlord();
    await createDueInspection(server, community);

    const roommate = await moveIn(server, community, "4B");

    expect(await listInspections(server, property)).toMatchObject([
      { memberIds: expect.arrayContaining([roommate.id]) },
    ]);
  });

  it("a roommate is not added to a submitted inspection", async () => {
    const { server, community, property, member } = await setUpLandlord();
    await createSubmittedInspection(server, community);

    await moveIn(server, community, "4B");

    expect(await listInspections(server, property)).toMatchObject([{ memberIds: [member.id] }]);
  });

  it("a new occupant gets a new inspection and no access to the previous one", async () => {
    const { server, community, property, member } = await setUpLandlord();
    await createSubmittedInspection(server, community);
    await moveOut(server, community, member);

    server.setTime("2027-04-01T12:00:00-05:00");
    const newTenant = await moveIn(server, community, "4B");

    expect(await listInspections(server, property)).toMatchObject([
      { status: "submitted", memberIds: [member.id] },
      { status: "due", memberIds: [newTenant.id], answers: {} },
    ]);
  });

  it("the due inspection of a vacated unit is withdrawn", async () => {
    const { server, community, property, member } = await setUpLandlord();
    await createDueInspection(server, community);

    await moveOut(server, community, member);

    expect(await listInspections(server, property)).toEqual([]);
  });
});
