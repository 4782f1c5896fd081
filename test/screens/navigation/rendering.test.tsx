import * as touchableModule from "@commonkeep/app/src/components/ui/Touchable";
import { createRequest } from "../../factories/maintenance";
import { createNotification } from "../../factories/notifications";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { expectText, pressControl } from "../../support/userActions";
import { createJobChat } from "../messages/support";

/** Returns the distinct matches of `pattern` in the labels of the controls that have rendered. */
function listRenderedLabels(renderTouchable: jest.SpyInstance, pattern: RegExp) {
  return [
    ...new Set(renderTouchable.mock.calls.flatMap(([{ label }]) => label.match(pattern) ?? [])),
  ];
}

it("a change to one request renders its row and no other", async () => {
  const renderTouchable = jest.spyOn(touchableModule, "Touchable");
  const community = await createCommunity(server);
  const requests = await Promise.all(
    ["Leak A", "Leak B", "Leak C"].map((title) => createRequest(server, community, { title })),
  );
  await renderApp(community.manager);
  await expectText("Leak C");
  renderTouchable.mockClear();

  await server.firestore.doc(`requests/${requests[1].id}`).update({ title: "Leak B, worse" });
  await expectText("Leak B, worse");

  expect(listRenderedLabels(renderTouchable, /^Leak \w/)).toEqual(["Leak B"]);
});

it("a change to one person renders their row and no other", async () => {
  const renderTouchable = jest.spyOn(touchableModule, "Touchable");
  const { organization, manager, member } = await createCommunity(server);
  await renderApp(manager, { path: "people" });
  await expectText("Unit 4B");
  renderTouchable.mockClear();

  await server.firestore.doc(`memberships/${organization.id}_${member.id}`).update({ unit: "4D" });
  await expectText("Unit 4D");

  expect(listRenderedLabels(renderTouchable, /^(?:Maya|Dana)/)).toEqual(["Maya"]);
});

it("a change to one thread renders its row and no other", async () => {
  const renderTouchable = jest.spyOn(touchableModule, "Touchable");
  const { organization, manager, member, threadId } = await createJobChat();
  await server.call(member, "getOrCreateThread", { orgId: organization.id });
  await renderApp(manager, { path: "messages" });
  await expectText("Maya Chen");
  renderTouchable.mockClear();

  await server.firestore.doc(`threads/${threadId}`).update({ jobTitle: "Burst pipe" });
  await expectText(/Burst pipe$/);

  expect(listRenderedLabels(renderTouchable, /^(?:Maya|Luis)/)).toEqual(["Luis"]);
});

it("a change to one notification renders its row and no other", async () => {
  const renderTouchable = jest.spyOn(touchableModule, "Touchable");
  const { manager } = await createCommunity(server);
  const fields = { shouldPush: false, readAt: new Date() };
  const { id } = await createNotification(server, manager, { ...fields, title: "Leak A" });
  await createNotification(server, manager, { ...fields, title: "Leak B" });
  await renderApp(manager, { path: "notifications" });
  await expectText("Leak B");
  renderTouchable.mockClear();

  await server.firestore.doc(`users/${manager.id}/notifications/${id}`).update({ body: "Fixed" });
  await expectText("Fixed");

  expect(listRenderedLabels(renderTouchable, /^Leak \w/)).toEqual(["Leak A"]);
});

it("a screen that throws offers a way back to the start", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const community = await createCommunity(server);
  const request = await createRequest(server, community, { status: "closed" });
  await server.firestore.doc(`requests/${request.id}`).update({ photoKeys: null });
  await renderApp(community.manager, { path: `requests/${request.id}` });
  await expectText("Something went wrong");

  await pressControl("Back to the start");

  await expectText("Needs you");
});
