import { fireEvent, screen, waitFor } from "@testing-library/react-native";

type Name = string | RegExp;

/** A query walks the whole tree, so frequent polling would take the CPU from the app and the emulators. */
const POLLING = { interval: 150 };

/** Waits until the control is on screen and enabled, then taps it. */
export async function pressControl(name: Name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, POLLING));
}

export function openTab(label: string) {
  return pressControl(new RegExp(`^${label}`), "tab");
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label, {}, POLLING), text);
}

/** Opens the date or time field labelled `label` and picks `value`: `yyyy-mm-dd` or `HH:mm`. */
export async function pickDateTime(label: Name, value: string) {
  await pressControl(label);
  await enterText("Picker value", value);
  await pressControl("Done");
}

export async function expectText(text: Name) {
  expect(await screen.findAllByText(text, {}, POLLING)).not.toHaveLength(0);
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0), POLLING);
}
