import { screen } from "@testing-library/react-native";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectText, pressControl } from "../../support/userActions";

export const SHEET_TITLE = "Your details";

export async function openDetailsSheet() {
  await renderApp((await createCommunity(server)).member, { path: "account" });
  await pressControl("Edit name and phone");
  await expectText(SHEET_TITLE);
}

export async function editOrganizationName() {
  await renderApp((await createCommunity(server)).manager, { path: "organization-settings" });
  await enterText("Organization name", "Maple Court Owners");
  await screen.findByDisplayValue("Maple Court Owners");
}
