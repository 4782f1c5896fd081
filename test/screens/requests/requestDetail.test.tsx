import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { screen } from "@testing-library/react-native";
import { createRequest } from "../../factories/maintenance";
import { addMember, createCommunity, createProvider } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  pickDateTime,
  pressControl,
} from "../../support/userActions";

async function arrangeRequest(overrides: Partial<MaintenanceRequest> = {}) {
  const community = await createCommunity(server);
  const request = await createRequest(server, community, overrides);
  return { ...community, request, detail: { path: `requests/${request.id}` } };
}

describe("a manager", () => {
  it("sends offers from the list in 4 taps", async () => {
    const { manager, property, request } = await arrangeRequest();
    await createProvider(server, property);
    await renderApp(manager);

    await pressControl(/^Kitchen sink leak/);
    await pressControl("Approve");
    await pressControl("Match");
    await pressControl(/^Send/);

    await expectText("Finding a technician");
    expect((await server.read("requests", request.id)).status).toBe("dispatched");
  });

  it("rejects a request, and the resident reads the reason", async () => {
    const { manager, member, detail } = await arrangeRequest();
    await renderApp(manager, detail);
    await pressControl("Reject");
    await enterText("Reason", "Fixtures are the owner's to replace.");
    await pressControl("Reject request");
    await expectText("Request rejected");

    await renderApp(member, detail);

    await expectText("This request wasn't approved");
    await expectText("Fixtures are the owner's to replace.");
  });

  it("cannot reject with a reason of fewer than 5 characters", async () => {
    const { manager, detail } = await arrangeRequest();
    await renderApp(manager, detail);
    await pressControl("Reject");
    await enterText("Reason", " Nope ");

    await pressControl("Reject request");

    await expectText(/at least 5 characters/);
  });

  it("is asked before a typed note is dropped", async () => {
    const { manager, detail } = await arrangeRequest();
    await renderApp(manager, detail);
    await pressControl("Add a note");
    await enterText("New note", "Third leak this year.");

    await pressControl("Cancel");

    await expectText("Discard your changes?");
  });

  it("cannot approve a request that has no diagnosis", async () => {
    const { manager, detail } = await arrangeRequest({
      status: "submitted",
      diagnosis: undefined,
      diagnosisStatus: "unavailable",
    });

    await renderApp(manager, detail);

    expect(await screen.findByRole("button", { name: "Approve" })).toBeDisabled();
  });

  it("has the super handle a request, which leaves Needs you and shows the resident who and when", async () => {
    const { manager, member, detail } = await arrangeRequest({ status: "approved" });
    await renderApp(manager, detail);
    await pressControl("Do it in-house");
    await enterText("Who will fix it?", "Joe, our super");
    await pickDateTime("Date (optional)", "2031-07-10");
    await pickDateTime("Time", "14:00");
    await pressControl("Save");
    await expectText("Outside the app");
    await pressControl("Back");
    await expectText("You're all caught up");

    await renderApp(member, detail);

    await expectText("To be fixed by Joe, our super");
    await expectText("Jul 10, 2031 at 2:00 PM");
  });

  it("closes a request that was handled outside the app as fixed", async () => {
    const { manager, detail } = await arrangeRequest({
      status: "approved",
      pendingAction: null,
      externalHandling: { handlerName: "Joe, our super", visitAt: null },
    });
    await renderApp(manager, detail);

    await pressControl("Mark as fixed");
    await pressControl("Part replaced");
    await pressControl("Close as fixed");

    await expectText("This is fixed");
  });

  it("keeps a note that the resident does not see", async () => {
    const { manager, member, detail } = await arrangeRequest();
    await renderApp(manager, detail);
    await pressControl("Add a note");
    await enterText("New note", "Third leak this year.");
    await pressControl("Save note");
    await expectText("Third leak this year.");

    await renderApp(member, detail);

    await expectText("Progress");
    await expectNoText(/Third leak|Private notes/);
  });
});

describe("a member", () => {
  it("cancels a request before it is approved", async () => {
    const { member, detail } = await arrangeRequest();
    await renderApp(member, detail);

    await pressControl("More actions");
    await pressControl("Cancel request");
    await pressControl("I fixed it myself");
    await pressControl("Cancel request");

    await expectText("This request is closed");
  });

  it("reads their description as they typed it", async () => {
    const description = '<b>=1+1</b> "café" 🙂\nIt drips.';
    const { member, detail } = await arrangeRequest({ description });

    await renderApp(member, detail);

    await expectText(description);
  });

  it("cannot open a neighbor's request", async () => {
    const { property, detail } = await arrangeRequest();

    await renderApp(await addMember(server, property, { unit: "7A" }), detail);

    await expectText("No longer available");
  });
});
