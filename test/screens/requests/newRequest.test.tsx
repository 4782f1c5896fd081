import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createPhotoUri, createFakePhotoPicker } from "../../fakes/fakePhotoPicker";
import { createCommunity, type Community } from "../../factories/people";
import { closeApp, renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";

const DESCRIPTION = "Water drips under the sink whenever it drains.";
const FORM = { path: "new-request" };

function listRequests({ organization }: Community) {
  return readQuery(
    getCollection(server.firestore, "requests").where("orgId", "==", organization.id),
  );
}

async function sendForm() {
  await pressControl("Send request");
  await expectText("Progress");
}

async function describeAndSend(description = DESCRIPTION) {
  await enterText("What is wrong?", description);
  await sendForm();
}

/** Waits until the stored draft contains `text`, and returns its AsyncStorage entry. */
function waitForDraft(text: string) {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const draft = entries.find(([key]) => key.includes("/draft/request/"));
    expect(draft?.[1]).toContain(text);
    return draft;
  });
}

/** Sends a request and restarts with its draft still stored, as after a lost response. */
async function restartAfterLostResponse({ member }: Community) {
  await renderApp(member, FORM);
  await enterText("What is wrong?", DESCRIPTION);
  const draftEntry = await waitForDraft(DESCRIPTION);
  await sendForm();
  await closeApp();
  await AsyncStorage.multiSet([draftEntry]);
  await renderApp(member, FORM);
}

describe("a member", () => {
  it("sends a request from Home in 3 taps plus typing", async () => {
    const community = await createCommunity(server);
    await renderApp(community.member);

    await pressControl("Report an issue");
    await pressControl("Kitchen", "radio");
    await describeAndSend();

    expect(await listRequests(community)).toMatchObject([
      { unit: "4B", locationInUnit: "Kitchen", description: DESCRIPTION, entryPermitted: false },
    ]);
  });

  it("is asked for more than a few characters", async () => {
    await renderApp((await createCommunity(server)).member, FORM);

    await enterText("What is wrong?", "  Leak     ");
    await pressControl("Send request");

    await expectText(/at least 10 characters/);
  });

  it("permits entry and shares a phone number, which is saved to their profile", async () => {
    const community = await createCommunity(server);
    await renderApp(community.member, FORM);

    await pressControl("OK to enter if I'm out", "switch");
    await pressControl("Share my phone number", "switch");
    await enterText("Your phone number", "(512) 555-0142");
    await enterText("Entry notes (optional)", "Friendly dog");
    await describeAndSend();

    expect(await listRequests(community)).toMatchObject([
      { entryPermitted: true, phoneSharingPermitted: true, entryNotes: "Friendly dog" },
    ]);
    expect((await server.read("users", community.member.id)).phone).toBe("(512) 555-0142");
  });

  it("taps Send three times quickly and creates one request", async () => {
    const community = await createCommunity(server);
    await renderApp(community.member, FORM);
    await enterText("What is wrong?", DESCRIPTION);

    const button = await screen.findByRole("button", { name: "Send request", disabled: false });
    for (let tapCount = 0; tapCount < 3; tapCount++) fireEvent.press(button);
    await expectText("Progress");

    expect(await listRequests(community)).toHaveLength(1);
  });

  it("sends again after a lost response and still has one request", async () => {
    const community = await createCommunity(server);
    await restartAfterLostResponse(community);

    await sendForm();

    expect(await listRequests(community)).toHaveLength(1);
  });

  it("rewrites the draft after a lost response and files the other problem too", async () => {
    const community = await createCommunity(server);
    await restartAfterLostResponse(community);

    await describeAndSend("The bedroom window does not close.");

    expect(await listRequests(community)).toHaveLength(2);
  });

  it("types a draft offline, where it cannot be sent, and finds it after a restart", async () => {
    const { member } = await createCommunity(server);
    const app = await renderApp(member, FORM);
    await screen.findByLabelText("What is wrong?");
    await app.setOffline(true);
    await enterText("What is wrong?", DESCRIPTION);
    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
    await waitForDraft(DESCRIPTION);

    await renderApp(member, FORM);

    expect(await screen.findByLabelText("What is wrong?")).toHaveDisplayValue(DESCRIPTION);
  });
});

it("a member discards a restored draft and starts over", async () => {
  const { member } = await createCommunity(server);
  await renderApp(member, FORM);
  await enterText("What is wrong?", DESCRIPTION);
  await waitForDraft(DESCRIPTION);
  await renderApp(member, FORM);

  await pressControl("Start over");
  await pressControl("Discard");

  await expectNoText("We kept your draft");
  expect(screen.getByLabelText("What is wrong?")).toHaveDisplayValue("");
});

describe("photos", () => {
  it("a failed upload stays in the draft and goes through after a restart", async () => {
    const community = await createCommunity(server);
    const app = await renderApp(community.member, FORM);
    jest.spyOn(app.services.mediaStore, "put").mockRejectedValue(new Error("Network failure"));
    await enterText("What is wrong?", DESCRIPTION);
    await pressControl("Take photo");
    await pressControl("Send request");
    await expectText(/Nothing was lost/);
    await waitForDraft("file:///photos/");

    await renderApp(community.member, FORM);
    await sendForm();

    expect(await listRequests(community)).toMatchObject([{ photoKeys: [expect.any(String)] }]);
  });

  it("only the camera's permission is asked for, and only once Take photo is tapped", async () => {
    const { services } = await renderApp((await createCommunity(server)).member, FORM);
    const { cameraPermission, libraryPermission } = services.photoPicker;
    await screen.findByLabelText("What is wrong?");
    expect(cameraPermission.request).not.toHaveBeenCalled();

    await pressControl("Take photo");

    await expectText("1 of 8");
    expect(cameraPermission.request).toHaveBeenCalledTimes(1);
    expect(libraryPermission.request).not.toHaveBeenCalled();
  });

  it("a failed upload can be retried", async () => {
    const app = await renderApp((await createCommunity(server)).member, FORM);
    jest.spyOn(app.services.mediaStore, "put").mockRejectedValueOnce(new Error("Network failure"));
    await pressControl("Choose photos");

    await pressControl("Retry upload of photo 1");

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeEnabled();
  });

  it("no more than 8 are attached, whatever the picker returns", async () => {
    const photoPicker = createFakePhotoPicker({ libraryPhotoCount: 9 });
    await renderApp((await createCommunity(server)).member, { ...FORM, services: { photoPicker } });

    await pressControl("Choose photos");

    await expectText("You can add up to 8 photos.");
    await expectText("8 of 8");
  });

  it("a pick that Android interrupted is recovered", async () => {
    const photoPicker = createFakePhotoPicker();
    photoPicker.recoverPhotos.mockResolvedValueOnce([createPhotoUri()]);

    await renderApp((await createCommunity(server)).member, { ...FORM, services: { photoPicker } });

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeEnabled();
  });

  it.each([
    ["Take photo", "Camera access is off"],
    ["Choose photos", "Photo access is off"],
  ])("a refusal after %j is explained, and a text request still works", async (button, title) => {
    const community = await createCommunity(server);
    const photoPicker = createFakePhotoPicker({ isPermissionGranted: false });
    const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();
    await renderApp(community.member, { ...FORM, services: { photoPicker } });

    await pressControl(button);
    await expectText(title);
    await pressControl("Open Settings");
    await expectNoText(title);
    await describeAndSend();

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(await listRequests(community)).toMatchObject([{ photoKeys: [] }]);
  });
});

describe("a manager", () => {
  it("files a request for a resident, who then sees it", async () => {
    const { manager, member } = await createCommunity(server);
    await renderApp(manager, FORM);
    await pressControl("A resident", "radio");
    await pressControl(/^Maya Chen/);
    await describeAndSend();

    await renderApp(member);
    await openTab("Requests");
    await pressControl(/Unit 4B.*Waiting for review/);

    await expectText("Filed by Dana Whitfield");
  });

  it("files a request for someone without the app, and can call them", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp((await createCommunity(server)).manager, FORM);
    await pressControl("Someone without the app", "radio");
    await enterText("Contact name", "Edith Moore");
    await enterText("Contact phone", "(512) 555-0177");
    await enterText("Unit", "8A");
    await expectText("Maple Court");
    await describeAndSend();

    await pressControl("Call Edith Moore");

    expect(openUrl).toHaveBeenCalledWith("tel:5125550177");
  });
});
