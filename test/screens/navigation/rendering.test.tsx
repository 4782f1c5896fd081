import * as touchableModule from "@commonkeep/app/src/components/ui/Touchable";
import { createRequest } from "../../factories/maintenance";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { expectText, pressControl } from "../../support/userActions";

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

  const renderedRowTitles = renderTouchable.mock.calls.flatMap(
    ([{ label }]) => label.match(/^Leak \w/) ?? [],
  );
  expect([...new Set(renderedRowTitles)]).toEqual(["Leak B"]);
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
