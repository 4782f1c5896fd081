import { CHECKLIST_ITEM_IDS } from "@commonkeep/domain/inspections/checklist";
import { screen, waitFor } from "@testing-library/react-native";
import {
  createDueInspection,
  createSubmittedInspection,
  listInspections,
} from "../../factories/inspections";
import { createCommunity } from "../../factories/people";
import { createPhoto } from "../../factories/photos";
import { renderApp, server } from "../../support/renderApp";
import { setPhoneTimeZone } from "../../support/setPhoneTimeZone";

import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";

function createLandlord() {
  return createCommunity(server, { type: "landlord", name: "Oakline Rentals" });
}

async function markFine(...itemTitles: string[]) {
  for (const title of itemTitles) await pressControl(`${title}: Fine`, "radio");
}

async function completeSafetyRoom() {
  await markFine("Smoke alarms", "Carbon monoxide alarms");
  await pressControl("Fire extinguisher: Not applicable", "radio");
  await pressControl("Next");
}

it("an inspection goes from due to reviewed to a request for the tenant", async () => {
  const community = await createLandlord();
  const { id: inspectionId } = await createDueInspection(server, community);

  await renderApp(community.member);
  await pressControl(/^Your home inspection is due/);
  await completeSafetyRoom();
  await pressControl("Sink and faucet: Issue", "radio");
  await enterText("Note for Sink and faucet", "The pipe drips");
  await pressControl("Take photo");
  await screen.findByText("1 of 4");
  await markFine("Stove and oven", "Refrigerator");
  await pressControl("Next");
  await markFine("Toilet", "Shower, tub and sink", "Fan and moisture");
  await pressControl("Next");
  await markFine("Walls, ceilings and floors", "Windows and doors", "Outlets and lights");
  await pressControl("Next");
  await markFine("Heating and cooling", "Hot water", "Pests");
  await pressControl("Send inspection");
  await expectText("Waiting for review");

  await renderApp(community.manager, { path: "inspections" });
  await pressControl(/^Unit 4B · 1 issue/);
  await expectText("The pipe drips");
  await pressControl("Mark as reviewed");
  await expectText(/^Dana Whitfield · /);
  await pressControl("Create a request for Sink and faucet");
  await screen.findByDisplayValue("Sink and faucet: The pipe drips");
  await pressControl("Send request");

  const inspection = await server.read("inspections", inspectionId);
  expect(inspection).toMatchObject({ status: "reviewed", photoKeys: [expect.any(String)] });
  const requests = server.firestore.collection("requests").where("orgId", "==", inspection.orgId);
  await waitFor(async () =>
    expect((await requests.get()).docs.map((request) => request.data())).toMatchObject([
      {
        unit: "4B",
        locationInUnit: "Kitchen",
        residentId: community.member.id,
        photoKeys: inspection.photoKeys,
      },
    ]),
  );
});

it("a tenant's draft survives a restart", async () => {
  const community = await createLandlord();
  const path = `inspections/${(await createDueInspection(server, community)).id}`;
  await renderApp(community.member, { path });
  await completeSafetyRoom();
  await pressControl("Stove and oven: Issue", "radio");
  await enterText("Note for Stove and oven", "One burner stays cold");

  await renderApp(community.member, { path });

  await expectText("Step 2 of 5 · 4 of 15 checked");
  expect(screen.getByDisplayValue("One burner stays cold")).toBeOnTheScreen();
});

it("a tenant cannot leave a room with an issue that has no note or photo", async () => {
  const community = await createLandlord();
  const path = `inspections/${(await createDueInspection(server, community)).id}`;
  await renderApp(community.member, { path });
  await markFine("Carbon monoxide alarms", "Fire extinguisher");
  await pressControl("Smoke alarms: Issue", "radio");

  await pressControl("Next");

  await expectText("Add a note or a photo, so we know what to fix.");
  await expectText(/^Step 1 of 5/);
});

it("a tenant finds a past inspection from Home", async () => {
  const community = await createLandlord();
  await createSubmittedInspection(server, community);
  await renderApp(community.member);

  await pressControl(/^Your inspections/);
  await pressControl(/^Unit 4B · All good/);

  await expectText("No issues found");
});

it("a manager reminds the tenant of an overdue unit", async () => {
  const community = await createLandlord();
  const { id } = await createDueInspection(server, community);
  await server.firestore.doc(`inspections/${id}`).update({ dueAt: "2020-01-08" });
  await renderApp(community.manager, { path: "inspections" });

  await pressControl("Remind Unit 4B");

  await expectText("Reminded");
  expect(await server.listNotifications(community.member)).toContainEqual(
    expect.objectContaining({ title: "Your home inspection is overdue" }),
  );
});

it("a manager who turns inspections off withdraws the due one", async () => {
  const community = await createLandlord();
  await createDueInspection(server, community);
  await renderApp(community.manager, { path: "inspections" });

  await pressControl("Self-inspections at Maple Court", "switch");
  await pressControl("Turn off");

  await expectText("Self-inspections off");
  await waitFor(async () => expect(await listInspections(server, community.property)).toEqual([]));
});

it("an association's manager sees no Inspections", async () => {
  await renderApp((await createCommunity(server, { type: "association" })).manager);

  await openTab("More");

  await screen.findByRole("button", { name: /^Properties/ });
  await expectNoText("Inspections");
});

it("a manager who taps a submitted inspection sees its answers and photos", async () => {
  const community = await createLandlord();
  const photoKeys = [await createPhoto(server, community.member)];
  await createSubmittedInspection(server, community, {
    smoke_alarms: { result: "fine", note: "New battery", photoKeys },
  });
  await renderApp(community.manager, { path: "inspections" });

  await pressControl(/^Unit 4B · All good/);

  await expectText("New battery");
  expect(screen.getAllByText("Fine")).toHaveLength(CHECKLIST_ITEM_IDS.length);
  expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
});

it("a manager changes the interval of a property whose inspections are on", async () => {
  const community = await createLandlord();
  await createDueInspection(server, community);
  await renderApp(community.manager, { path: "inspections" });

  await pressControl(/^Every 180 days/);
  await enterText("Days between inspections", "45");
  await pressControl("Save");

  await expectText("Every 45 days");
});

it("a manager opens a listed inspection after an offline start, and cannot review it", async () => {
  const community = await createLandlord();
  await createSubmittedInspection(server, community);
  await renderApp(community.manager, { path: "inspections" });
  await expectText("All good");
  await renderApp(community.manager, { path: "inspections", isOffline: true });

  await pressControl(/^Unit 4B · All good/);

  expect(await screen.findByRole("button", { name: "Mark as reviewed" })).toBeDisabled();
});

it.each(["Asia/Tokyo", "Pacific/Honolulu"])(
  "a tenant whose phone is in %s reads the due date unchanged",
  async (phoneTimeZone) => {
    setPhoneTimeZone(phoneTimeZone);
    const community = await createLandlord();
    const { id } = await createDueInspection(server, community);
    await server.firestore.doc(`inspections/${id}`).update({ dueAt: "2099-07-10" });

    await renderApp(community.member);

    await expectText(/^Due Jul 10, 2099/);
  },
);
