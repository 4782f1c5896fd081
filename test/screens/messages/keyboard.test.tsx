import { ChatFooter } from "@commonkeep/app/src/components/messages/ChatFrame";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { getAnimatedStyle } from "react-native-reanimated";
import { renderApp } from "../../support/renderApp";
import { expectNoText, expectText } from "../../support/userActions";
import { createJobChat, createMemberChat } from "./support";

const KEYBOARD_HEIGHT = 336;
const COMPOSER_GAP = 12;

/** The library's handlers of native keyboard frames. */
const mockFrameHandlers = new Set<(event: object) => void>();

// This file runs the real keyboard library, and replaces only its native module and event source.
jest.mock("react-native-keyboard-controller", () => {
  const { NativeModules, ScrollView } = jest.requireActual("react-native");
  NativeModules.KeyboardController = {
    getConstants: () => ({ keyboardBorderRadius: 0 }),
    addListener() {},
    removeListeners() {},
    preload() {},
    setInputMode() {},
    setDefaultMode() {},
  };
  // A chat has no `KeyboardAwareScrollView`, which needs native view tags.
  const library = jest.requireActual("react-native-keyboard-controller");
  return { ...library, KeyboardAwareScrollView: ScrollView };
});
jest.mock("react-native-reanimated", () => {
  const reanimated = jest.requireActual("react-native-reanimated");
  return {
    ...reanimated,
    __esModule: true,
    useEvent(handler: (event: object) => void, eventNames: string[], shouldRebuild: boolean) {
      if (eventNames.includes("onKeyboardMove")) mockFrameHandlers.add(handler);
      return reanimated.useEvent(handler, eventNames, shouldRebuild);
    },
  };
});

afterEach(() => mockFrameHandlers.clear());

/** Emits what the native side does while the keyboard opens to `height`, or closes at 0. */
function moveKeyboard(height: number) {
  const progress = height > 0 ? 1 : 0;
  const stateEventName = height > 0 ? "keyboardWillShow" : "keyboardDidHide";
  return act(async () => {
    DeviceEventEmitter.emit(`KeyboardController::${stateEventName}`, { height });
    for (const eventName of ["onKeyboardMoveStart", "onKeyboardMove", "onKeyboardMoveEnd"])
      mockFrameHandlers.forEach((handleFrame) => handleFrame({ eventName, height, progress }));
  });
}

function getChatFrame() {
  return screen.UNSAFE_getByType(KeyboardAvoidingView).find(({ type }) => type === "View");
}

/** Opens a chat and reports that it fills the window, since Jest computes no layout. */
async function openChat(...args: Parameters<typeof renderApp>) {
  await renderApp(...args);
  await screen.findByLabelText("Message");
  await moveKeyboard(0);
  const layout = { x: 0, y: 0, ...Dimensions.get("window") };
  fireEvent(getChatFrame(), "layout", { nativeEvent: { layout } });
}

/** Returns the distance from the bottom of the window to the composer. */
function measureComposerOffset() {
  const footer = screen.UNSAFE_getByType(ChatFooter).findByType(View);
  const framePadding = Number(getAnimatedStyle(getChatFrame()).paddingBottom);
  return framePadding + StyleSheet.flatten(footer.props.style).paddingBottom;
}

function expectComposerOffset(expectedOffset: number) {
  return waitFor(() => expect(measureComposerOffset()).toBe(expectedOffset));
}

it("in a pushed chat, the composer rises to just above the keyboard", async () => {
  const { provider, path } = await createJobChat();
  await openChat(provider, { path });

  await moveKeyboard(KEYBOARD_HEIGHT);

  await expectComposerOffset(KEYBOARD_HEIGHT + COMPOSER_GAP);
});

it("in a member's tab, the composer follows the keyboard up and returns above the tab bar", async () => {
  await openChat((await createMemberChat()).member, { path: "messages" });
  const restingOffset = measureComposerOffset();

  await moveKeyboard(KEYBOARD_HEIGHT);
  await expectComposerOffset(KEYBOARD_HEIGHT + COMPOSER_GAP);

  await moveKeyboard(0);
  await expectComposerOffset(restingOffset);
});

it("the pinned job yields its space to the keyboard", async () => {
  const { provider, path } = await createJobChat();
  await openChat(provider, { path });
  await expectText("Kitchen sink leak");

  await moveKeyboard(KEYBOARD_HEIGHT);

  await expectNoText("Kitchen sink leak");
});
