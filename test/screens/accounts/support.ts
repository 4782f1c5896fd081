import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { TEST_PASSWORD } from "../../support/connectClient";
import { enterText, pressControl } from "../../support/userActions";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export async function signIn(email: string, password = TEST_PASSWORD) {
  await enterText("Email", email);
  await enterText("Password", password);
  await pressControl("Sign in");
}

/** Fills in the first step of sign-up, which must be on screen. */
export async function submitCredentials(email: string) {
  await screen.findByText("Step 1 of 3");
  await enterText("Email", email);
  await enterText("Password", TEST_PASSWORD);
  await pressControl("Create account");
}

export async function submitProfile(name: string, role: "Resident" | "Manager" | "Technician") {
  await enterText("Your name", name);
  await pressControl(role, "radio");
  await pressControl("Continue");
}

export async function expectTab(label: string) {
  expect(await screen.findByRole("tab", { name: new RegExp(`^${label}`) })).toBeOnTheScreen();
}
