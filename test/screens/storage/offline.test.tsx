import { screen } from "@testing-library/react-native";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { createJob, createRequest } from "../../factories/maintenance";
import { createCommunity, createProvider } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { expectNoText, expectText, openTab, pressControl } from "../../support/userActions";

/** Shows the manager's list online once, so that it is mirrored. */
async function createMirroredList() {
  const community = await createCommunity(server);
  await createRequest(server, community);
  const app = await renderApp(community.manager);
  await expectText("Kitchen sink leak");
  return { community, app };
}

it("a cold start without a network shows the last list under the Offline banner", async () => {
  const { community } = await createMirroredList();

  await renderApp(community.manager, { isOffline: true });

  await expectText("Kitchen sink leak");
  await expectText("Offline");
});

it("the empty snapshot of an offline start does not wipe the mirror", async () => {
  const { community } = await createMirroredList();
  await renderApp(community.manager, { isOffline: true });
  await expectText("Kitchen sink leak");

  await renderApp(community.manager, { isOffline: true });

  await expectText("Kitchen sink leak");
});

it("a request that was only listed opens offline, with Approve disabled", async () => {
  const { community } = await createMirroredList();
  await renderApp(community.manager, { isOffline: true });

  await pressControl(/^Kitchen sink leak/);

  await expectText("Water drips under the sink whenever it drains.");
  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
});

it("a job that was only listed opens offline", async () => {
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  await createJob(server, community, provider);
  await renderApp(provider, { path: "jobs" });
  await expectText("Kitchen sink leak");
  await renderApp(provider, { path: "jobs", isOffline: true });

  await pressControl(/Kitchen sink leak/);

  await expectText("Water drips under the sink whenever it drains.");
});

it("a list that was never opened says that it is not saved, and is not shown as empty", async () => {
  const { community } = await createMirroredList();
  await renderApp(community.manager, { isOffline: true });

  await openTab("Amenities");

  await expectText("You're offline");
});

it("a list catches up by itself when the network returns", async () => {
  const { community } = await createMirroredList();
  const app = await renderApp(community.manager, { isOffline: true });
  await createRequest(server, community, { title: "Gate will not latch" });

  await app.setOffline(false);

  await expectText("Gate will not latch");
});

it("an unreachable server counts as offline until it answers again", async () => {
  const { app } = await createMirroredList();

  await disableNetwork(app.services.firebase.firestore);
  await expectText("Offline");

  await enableNetwork(app.services.firebase.firestore);
  await expectNoText("Offline");
});
