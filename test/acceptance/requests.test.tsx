import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createRequest } from "../factories/maintenance";
import { createCommunity } from "../factories/people";
import { createPhoto } from "../factories/photos";
import { renderApp, server } from "../support/renderApp";
import { expectNoText, expectText, pressControl } from "../support/userActions";

const SWIPE_DISTANCE = 300;

async function openFirstOfThreePhotos() {
  const community = await createCommunity(server);
  const photoKeys = await Promise.all([1, 2, 3].map(() => createPhoto(server, community.member)));
  const request = await createRequest(server, community, { photoKeys });
  await renderApp(community.member, { path: `requests/${request.id}` });
  await pressControl("Photo 1 of 3");
  await expectText("1 of 3");
  return photoKeys;
}

function swipeLeft() {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("photo-viewer-pan"), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -SWIPE_DISTANCE / 2 },
      { state: State.END, translationX: -SWIPE_DISTANCE, velocityX: 0 },
    ]),
  );
}

function pinchOpen() {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("photo-viewer-pinch"), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
      { state: State.END, scale: 2 },
    ]),
  );
}

it("5. Dispatch only after approval: Match is disabled until the manager approves", async () => {
  const community = await createCommunity(server);
  const request = await createRequest(server, community, { status: "diagnosed" });
  await renderApp(community.manager, { path: `requests/${request.id}` });
  expect(await screen.findByRole("button", { name: "Match" })).toBeDisabled();

  await pressControl("Approve");

  expect(await screen.findByRole("button", { name: "Match", disabled: false })).toBeEnabled();
});

it("10. Photo viewer: opening photo 1 and swiping left twice shows photo 3", async () => {
  const photoKeys = await openFirstOfThreePhotos();

  await swipeLeft();
  await expectText("2 of 3");
  await swipeLeft();

  await expectText("3 of 3");
  const shownPhoto = screen.getByRole("img", { name: "Photo 3 of 3" });
  expect(shownPhoto.findAllByProps({ photoKey: photoKeys[2] })).not.toHaveLength(0);
});

describe("the photo viewer", () => {
  it("moves within a zoomed photo in place of turning the page", async () => {
    await openFirstOfThreePhotos();

    await pinchOpen();
    await swipeLeft();
    await pressControl("Next photo");

    await expectText("2 of 3");
  });

  it("closes", async () => {
    await openFirstOfThreePhotos();

    await pressControl("Close photo");

    await expectNoText("1 of 3");
  });
});
