import { screen, waitFor } from "@testing-library/react-native";
import { createCommunity, type Community } from "../factories/people";
import { FAKE_DIAGNOSIS, MODEL_MARKERS } from "../fakes/fakeDiagnosisModel";
import { createFakePhotoPicker } from "../fakes/fakePhotoPicker";
import { renderApp, server } from "../support/renderApp";
import { enterText, expectText, pressControl } from "../support/userActions";

async function fillRequestForm({ member }: Community, description: string) {
  const photoPicker = createFakePhotoPicker({ libraryPhotoCount: 2 });
  photoPicker.libraryPermission.getState.mockResolvedValue({ granted: true, canAskAgain: true });
  await renderApp(member, { path: "new-request", services: { photoPicker } });
  await pressControl("Kitchen", "radio");
  await enterText("What is wrong?", description);
}

async function readOnlyRequest({ organization }: Community) {
  const query = server.firestore.collection("requests").where("orgId", "==", organization.id);
  const [document] = (await query.get()).docs;
  return server.read("requests", document.id);
}

it("3. Request with AI diagnosis: a member's request with 2 photos is submitted, then a diagnosis card appears", async () => {
  const community = await createCommunity(server);
  await fillRequestForm(community, "Water drips under the sink whenever it drains.");
  await pressControl("Choose photos");
  await expectText("2 of 8");

  await pressControl("Send request");

  await expectText("AI diagnosis");
  await expectText(FAKE_DIAGNOSIS.likelyCause);
  for (const field of [
    "Category: Plumbing",
    "Urgency: High",
    "Trade: Plumber",
    "Confidence: 86%",
  ]) {
    expect(screen.getByLabelText(field)).toBeOnTheScreen();
  }
  expect(await readOnlyRequest(community)).toMatchObject({
    photoKeys: [expect.any(String), expect.any(String)],
    timeline: [{ event: "reported" }, { event: "diagnosed" }],
    diagnosis: { source: "ai" },
  });
});

it('4. Diagnosis timeout: "Diagnosis unavailable" is shown and the manager classifies the request by hand', async () => {
  const community = await createCommunity(server);
  await fillRequestForm(community, `The bedroom door scrapes the floor. ${MODEL_MARKERS.hang}`);
  await pressControl("Send request");
  await expectText("Analyzing the request");
  await waitFor(
    async () => expect((await readOnlyRequest(community)).diagnosisFailure).toBe("timeout"),
    { timeout: 90_000, interval: 500 },
  );
  await expectText("Diagnosis unavailable");
  const request = await readOnlyRequest(community);
  expect(request.status).toBe("submitted");

  await renderApp(community.manager, { path: `requests/${request.id}` });
  await expectText("Diagnosis unavailable");
  await pressControl("Classify");
  await pressControl("Category");
  await pressControl("Doors and windows", "radio");
  await pressControl("Save");

  await expectText("Classified by Dana Whitfield");
  expect(await readOnlyRequest(community)).toMatchObject({
    status: "diagnosed",
    diagnosis: { category: "doors_windows", suggestedTrade: "handyman", source: "manual" },
  });
});
