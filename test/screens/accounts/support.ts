import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { TEST_PASSWORD } from "../../support/connectClient";
import { enterText, press } from "../../support/userActions";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function signIn(email: string, password = TEST_PASSWORD) {
  await enterText("Email", email);
  await enterText("Password", password);
  await press("Sign in");
}

/** Fills in the first step of sign-up, which must be on screen. */
export async function submitCredentials(email: string) {
  await screen.findByText("Step 1 of 3");
  await enterText("Email", email);
  await enterText("Password", TEST_PASSWORD);
  await press("Create account");
}

export async function submitProfile(name: string, role: "Resident" | "Manager" | "Technician") {
  await enterText("Your name", name);
  await press(role, "radio");
  await press("Continue");
}

export async function expectTab(label: string) {
  expect(await screen.findByRole("tab", { name: new RegExp(`^${label}`) })).toBeOnTheScreen();
}
