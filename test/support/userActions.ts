import { fireEvent, screen, waitFor } from "@testing-library/react-native";

type Name = string | RegExp;

/** Waits until the control is on screen and enabled, then taps it. */
export async function press(name: Name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(label: string) {
  return press(new RegExp(`^${label}`), "tab");
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time field labelled `label` and picks `value`: `yyyy-mm-dd` or `HH:mm`. */
export async function pickDateTime(label: Name, value: string) {
  await press(label);
  await enterText("Picker value", value);
  await press("Done");
}

export async function expectText(text: Name) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
