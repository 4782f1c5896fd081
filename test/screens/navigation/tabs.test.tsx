import { screen } from "@testing-library/react-native";
import { createCommunity, createProvider } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { expectNoText, expectText } from "../../support/userActions";

async function listTabLabels() {
  return (await screen.findAllByRole("tab")).map((tab) => tab.props.accessibilityLabel);
}

it("a manager sees the manager's tabs", async () => {
  await renderApp((await createCommunity(server)).manager);

  expect(await listTabLabels()).toEqual(["Requests", "Messages", "Community", "Amenities", "More"]);
});

it("a member sees the member's tabs", async () => {
  await renderApp((await createCommunity(server)).member);

  expect(await listTabLabels()).toEqual(["Home", "Requests", "Book", "Messages"]);
});

it("a provider sees the provider's tabs", async () => {
  await renderApp(await createProvider(server, (await createCommunity(server)).property));

  expect(await listTabLabels()).toEqual(["Offers", "Jobs", "Invoices", "Messages"]);
});

it("a cold start without a network opens the tabs under the Offline banner, and recovers", async () => {
  const { member } = await createCommunity(server);
  await renderApp(member);
  await listTabLabels();

  const app = await renderApp(member, { isOffline: true });
  expect(await listTabLabels()).toContain("Home");
  await expectText("Offline");

  await app.setOffline(false);
  await expectNoText("Offline");
});
