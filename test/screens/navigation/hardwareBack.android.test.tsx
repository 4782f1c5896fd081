import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";
import { editOrganizationName, openDetailsSheet, SHEET_TITLE } from "./support";

const DISCARD_TITLE = "Discard your changes?";

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}

describe("the hardware back button", () => {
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
