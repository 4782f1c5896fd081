import { useIsInFront } from "@commonkeep/app/src/hooks/useIsInFront";
import { act, renderHook, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";
import { editOrganizationName, openDetailsSheet, SHEET_TITLE } from "./support";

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
