import { remindDueInspections } from "@commonkeep/functions/inspections/remindDueInspections";
import { describe, expect, it } from "vitest";
import {
  buildAnswers,
  createDueInspection,
  createSubmittedInspection,
} from "../../factories/inspections";
import { addMember } from "../../factories/people";
import type { Caller, TestServer } from "../../support/testServer";
import { expectRefusal } from "../support";
import { setUpLandlord } from "./support";

async function setUpDueInspection() {
  const setup = await setUpLandlord();
  const { id: inspectionId } = await createDueInspection(setup.server, setup.community);
  return { ...setup, inspectionId };
}

async function listReminderTitles(server: TestServer, user: Caller) {
  const notifications = await server.listNotifications(user);
  return notifications.map(({ title }) => title).filter((title) => /Reminder|overdue/.test(title));
}

describe("submitting", () => {
  it("a tenant's answers are stored with their issue count and all photos", async () => {
    const { server, member, inspectionId } = await setUpDueInspection();
    const answers = buildAnswers({
      stove: { result: "issue", note: " A burner is dead ", photoKeys: ["stove1"] },
    });

    await server.call(member, "submitInspection", { inspectionId, answers, photoKeys: ["hall1"] });

    expect(await server.read("inspections", inspectionId)).toMatchObject({
      status: "submitted",
      issueCount: 1,
      photoKeys: ["stove1", "hall1"],
      answers: { stove: { result: "issue", note: "A burner is dead" } },
    });
  });

  it("a repeated submission is counted and announced once", async () => {
    const { server, manager, member, property, inspectionId } = await setUpDueInspection();
    const input = { inspectionId, answers: buildAnswers() };

    await server.call(member, "submitInspection", input);
    await server.call(member, "submitInspection", input);

    expect((await server.read("inspectionSchedules", property.id)).submittedCount).toBe(1);
    expect(await server.listNotifications(manager)).toMatchObject([
      { body: "Maya Chen reported no issues." },
    ]);
  });

  it("a checklist without the smoke alarms is refused", async () => {
    const { server, member, inspectionId } = await setUpDueInspection();
    const { smoke_alarms: _omitted, ...answers } = buildAnswers();

    await expectRefusal(
      server.call(member, "submitInspection", { inspectionId, answers }),
      "invalid_input",
    );
  });

  it("an issue with neither a note nor a photo is refused", async () => {
    const { server, member, inspectionId } = await setUpDueInspection();
    const answers = buildAnswers({ stove: { result: "issue" } });

    await expectRefusal(
      server.call(member, "submitInspection", { inspectionId, answers }),
      "invalid_input",
    );
  });

  it.each([
    ["an object", { smokeAlarm: "ok", stove: "dirty", rooms: { kitchen: [true, 2] } }],
    ["an array", [{ question: "Any leaks?", answer: null }]],
  ])("free-form answers in %s are stored as sent", async (_description, answers) => {
    const { server, member, inspectionId } = await setUpDueInspection();

    await server.call(member, "submitInspection", { inspectionId, answers });

    expect((await server.read("inspections", inspectionId)).answers).toEqual(answers);
  });

  it.each([
    ["absent", null],
    ["too long", { note: "a".repeat(20_001) }],
    ["too deep", { a: { b: { c: { d: { e: { f: 1 } } } } } }],
    ["an array of arrays", [[1]]],
    ["under a reserved key", { __name__: 1 }],
  ])("answers that are %s are refused", async (_description, answers) => {
    const { server, member, inspectionId } = await setUpDueInspection();

    await expectRefusal(
      server.call(member, "submitInspection", { inspectionId, answers }),
      "invalid_input",
    );
  });

  it("a roommate cannot replace a submission", async () => {
    const { server, community, property } = await setUpLandlord();
    const roommate = await addMember(server, property, { unit: "4B" });
    const { id: inspectionId } = await createSubmittedInspection(server, community);

    await expectRefusal(
      server.call(roommate, "submitInspection", { inspectionId, answers: buildAnswers() }),
      "invalid_status",
    );
  });

  it("a removed tenant cannot submit", async () => {
    const { server, organization, member, inspectionId } = await setUpDueInspection();
    await server.firestore.doc(`memberships/${organization.id}_${member.id}`).delete();

    await expectRefusal(
      server.call(member, "submitInspection", { inspectionId, answers: buildAnswers() }),
      "forbidden",
    );
  });
});

describe("reviewing", () => {
  it("a repeated review keeps the first one's time", async () => {
    const { server, community, manager } = await setUpLandlord();
    const { id: inspectionId } = await createSubmittedInspection(server, community);
    const firstReviewTime = server.services.clock.now();

    await server.call(manager, "reviewInspection", { inspectionId });
    server.setTime("2027-03-02T12:00:00-06:00");
    await server.call(manager, "reviewInspection", { inspectionId });

    expect(await server.read("inspections", inspectionId)).toMatchObject({
      status: "reviewed",
      reviewerName: "Dana Whitfield",
      reviewedAt: firstReviewTime,
    });
  });

  it("an inspection that is still due cannot be reviewed", async () => {
    const { server, manager, inspectionId } = await setUpDueInspection();

    await expectRefusal(
      server.call(manager, "reviewInspection", { inspectionId }),
      "invalid_status",
    );
  });
});

describe("reminders", () => {
  it("a tenant is reminded once before and once after the due date", async () => {
    const { server, member } = await setUpDueInspection();

    for (const date of ["03-11", "03-12", "03-13", "03-16", "03-17"]) {
      server.setTime(`2027-${date}T12:00:00-05:00`);
      await remindDueInspections.run(server);
    }

    expect(await listReminderTitles(server, member)).toEqual([
      "Reminder: your home inspection",
      "Your home inspection is overdue",
    ]);
  });

  it("a tenant who has submitted is not reminded", async () => {
    const { server, community, member } = await setUpLandlord();
    await createSubmittedInspection(server, community);

    server.setTime("2027-03-16T12:00:00-05:00");
    await remindDueInspections.run(server);

    expect(await listReminderTitles(server, member)).toEqual([]);
  });

  it("a manager's reminder is sent at most once a day", async () => {
    const { server, manager, member, inspectionId } = await setUpDueInspection();

    for (const time of ["03-02T09:00", "03-02T17:00", "03-03T09:00"]) {
      server.setTime(`2027-${time}:00-06:00`);
      await server.call(manager, "sendInspectionReminder", { inspectionId });
    }

    expect(await listReminderTitles(server, member)).toHaveLength(2);
  });
});
