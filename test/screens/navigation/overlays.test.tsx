import { useIsInFront } from "@commonkeep/app/src/hooks/useIsInFront";
import { act, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";

const SHEET_TITLE = "Your details";
const DISCARD_TITLE = "Discard your changes?";

const describeOnAndroid = Platform.OS === "android" ? describe : describe.skip;

async function openDetailsSheet() {
  await renderApp((await createCommunity(server)).member, { path: "account" });
  await pressControl("Edit name and phone");
  await expectText(SHEET_TITLE);
}

async function editOrganizationName() {
  await renderApp((await createCommunity(server)).manager, { path: "organization-settings" });
  await enterText("Organization name", "Maple Court Owners");
  await screen.findByDisplayValue("Maple Court Owners");
}

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

function dragSheet(translationY: number) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("sheet-drag"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );
}

describe("a screen with unsaved edits", () => {
  it("keeps them when the user goes back and chooses to keep editing", async () => {
    await editOrganizationName();

    await pressControl("Back");
    await pressControl("Keep editing");

    expect(await screen.findByDisplayValue("Maple Court Owners")).toBeOnTheScreen();
  });

  it("closes when the user goes back and discards them", async () => {
    await editOrganizationName();

    await pressControl("Back");
    await pressControl("Discard");

    await expectText("Needs you");
  });
});

describe("a sheet", () => {
  it("keeps unsaved edits when the user closes it and chooses to keep editing", async () => {
    await openDetailsSheet();
    await enterText("Your name", "Maya Lopez");

    await pressControl("Close");
    await pressControl("Keep editing");

    expect(await screen.findByDisplayValue("Maya Lopez")).toBeOnTheScreen();
  });

  it("closes when the user discards its unsaved edits", async () => {
    await openDetailsSheet();
    await enterText("Your name", "Maya Lopez");

    await pressControl("Close");
    await pressControl("Discard");

    await expectText("Edit name and phone");
  });

  it("counts as in front when it is opened from outside the navigator", () => {
    const { result } = renderHook(useIsInFront);

    expect(result.current).toBe(true);
  });

  it("closes after a long drag down, and not after a short one", async () => {
    await openDetailsSheet();

    await dragSheet(30);
    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();

    await dragSheet(200);
    await expectNoText(SHEET_TITLE);
  });
});

describeOnAndroid("the hardware back button", () => {
  it("closes a sheet and leaves its screen open", async () => {
    await openDetailsSheet();

    await pressHardwareBack();

    await expectNoText(SHEET_TITLE);
    await expectText("Edit name and phone");
  });

  it("asks before it closes a sheet with unsaved edits", async () => {
    await openDetailsSheet();
    await enterText("Your name", "Maya Lopez");

    await pressHardwareBack();

    await expectText(DISCARD_TITLE);
  });

  it("cancels a dialog and leaves the sheet below it open", async () => {
    await openDetailsSheet();
    await enterText("Your name", "Maya Lopez");
    await pressControl("Close");
    await expectText(DISCARD_TITLE);

    await pressHardwareBack();

    expect(await screen.findByDisplayValue("Maya Lopez")).toBeOnTheScreen();
  });

  it("asks before it closes a screen with unsaved edits", async () => {
    await editOrganizationName();

    await pressHardwareBack();

    await expectText(DISCARD_TITLE);
  });
});
