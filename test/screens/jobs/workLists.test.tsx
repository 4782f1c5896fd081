import * as touchableModule from "@commonkeep/app/src/components/ui/Touchable";
import { screen } from "@testing-library/react-native";
import { createOffers } from "../../factories/dispatch";
import { createInvoice, createInvoiceParties } from "../../factories/invoices";
import { createJob } from "../../factories/maintenance";
import type { Community, Provider } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { expectText, pressControl } from "../../support/userActions";

interface ListCase {
  /** The list's path, and the collection that it shows. */
  name: "offers" | "jobs" | "invoices";
  /** The button that an opened row shows, and that needs a network. */
  actionName: string;
  /** Creates one row and returns its id. */
  createRow(community: Community, provider: Provider, title: string): Promise<string>;
}

const LIST_CASES: ListCase[] = [
  {
    name: "offers",
    actionName: "Accept job",
    createRow: async (community, provider, title) =>
      (await createOffers(server, community, [provider], { request: { title } })).offerIds[0],
  },
  {
    name: "jobs",
    actionName: "Schedule visit",
    createRow: async (community, provider, title) =>
      (await createJob(server, community, provider, { title })).job.id,
  },
  {
    name: "invoices",
    actionName: "Close job without payment",
    createRow: async (community, provider, title) =>
      (await createInvoice(server, community, provider, { status: "disputed", job: { title } })).id,
  },
];

describe.each(LIST_CASES)("a technician's $name", ({ name, actionName, createRow }) => {
  it("open read-only after a start without a network", async () => {
    const { community, provider } = await createInvoiceParties(server);
    await createRow(community, provider, "Leak A");
    await renderApp(provider, { path: name });
    await expectText("Leak A");

    await renderApp(provider, { path: name, isOffline: true });
    await pressControl(/^Leak A/);

    expect(await screen.findByRole("button", { name: actionName })).toBeDisabled();
    await expectText("Offline");
  });

  it("render only the row that changed", async () => {
    const renderTouchable = jest.spyOn(touchableModule, "Touchable");
    const { community, provider } = await createInvoiceParties(server);
    await createRow(community, provider, "Leak A");
    const changedId = await createRow(community, provider, "Leak B");
    await renderApp(provider, { path: name });
    await expectText("Leak A");
    await expectText("Leak B");
    renderTouchable.mockClear();

    await server.firestore.doc(`${name}/${changedId}`).update({ title: "Leak B, worse" });
    await expectText("Leak B, worse");

    const renderedTitles = renderTouchable.mock.calls.flatMap(
      ([{ label }]) => label.match(/^Leak \w/) ?? [],
    );
    expect([...new Set(renderedTitles)]).toEqual(["Leak B"]);
  });
});
