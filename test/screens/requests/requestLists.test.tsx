import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import { buildSearchTokens } from "@commonkeep/domain/requests/searchTokens";
import { screen, waitFor } from "@testing-library/react-native";
import { createJob, createRequest } from "../../factories/maintenance";
import {
  addMember,
  createCommunity,
  createProperty,
  createProvider,
  type Community,
} from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";

const DAY_MS = 86_400_000;
const MORE_THAN_A_PAGE = 22;

function getDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

function createSearchableRequest(community: Community, fields: Partial<MaintenanceRequest>) {
  const searchTokens = buildSearchTokens({
    description: "",
    unit: "",
    locationInUnit: "",
    ...fields,
  });
  return createRequest(server, community, { ...fields, searchTokens });
}

function expectRowTitles(expectedTitles: string[]) {
  return waitFor(() => {
    const rows = screen.queryAllByRole("button", { name: /, (Unit|Common area|Maple|Cedar)/ });
    expect(rows.map((row) => row.props.accessibilityLabel.split(",")[0])).toEqual(expectedTitles);
  });
}

describe("a manager's list", () => {
  it("opens on what needs them, emergencies first", async () => {
    const community = await createCommunity(server);
    await Promise.all([
      createRequest(server, community, { title: "Slow drain", urgency: "low" }),
      createRequest(server, community, { title: "Loose tile", status: "approved" }),
      createRequest(server, community, { title: "Old lock", status: "closed" }),
      createRequest(server, community, {
        title: "Gas smell",
        urgency: "emergency",
        createdAt: getDaysAgo(1),
      }),
    ]);

    await renderApp(community.manager);

    await expectRowTitles(["Gas smell", "Loose tile", "Slow drain"]);
  });

  it("lists a request that the server has not processed", async () => {
    const community = await createCommunity(server);
    await createRequest(server, community, {
      status: "submitted",
      title: "Stuck gate",
      pendingAction: undefined,
      urgencyRank: undefined,
    });

    await renderApp(community.manager);

    await expectRowTitles(["Stuck gate"]);
    expect(await screen.findByRole("checkbox", { name: "To review: 1" })).toBeOnTheScreen();
  });

  it("counts requests beyond the loaded page", async () => {
    const community = await createCommunity(server);
    await Promise.all(
      Array.from({ length: MORE_THAN_A_PAGE }, () => createRequest(server, community)),
    );

    await renderApp(community.manager);

    const name = `To review: ${MORE_THAN_A_PAGE}`;
    expect(await screen.findByRole("checkbox", { name })).toBeOnTheScreen();
  });

  it("narrows to one kind of step when its count is tapped", async () => {
    const community = await createCommunity(server);
    await createRequest(server, community, { title: "Slow drain" });
    await createRequest(server, community, { title: "Loose tile", status: "approved" });
    await renderApp(community.manager);

    await pressControl("To dispatch: 1", "checkbox");

    await expectRowTitles(["Loose tile"]);
  });

  it("finds an old, closed request behind a page of partial matches", async () => {
    const community = await createCommunity(server);
    await Promise.all([
      ...Array.from({ length: MORE_THAN_A_PAGE }, () =>
        createSearchableRequest(community, { title: "Kitchen sink leak" }),
      ),
      createSearchableRequest(community, {
        title: "Kitchen fan noise",
        status: "closed",
        createdAt: getDaysAgo(90),
      }),
    ]);
    await renderApp(community.manager);

    await pressControl("Search requests");
    await enterText("Number, unit or word", "kitchen fan");

    await expectRowTitles(["Kitchen fan noise"]);
  });

  it("filters by property and urgency", async () => {
    const community = await createCommunity(server);
    const cedar = await createProperty(server, community.organization.id, { name: "Cedar Row" });
    await Promise.all([
      createRequest(server, community, { title: "Maple leak" }),
      createRequest(server, community, { title: "Cedar leak", propertyId: cedar.id }),
      createRequest(server, community, { title: "Hedge", propertyId: cedar.id, urgency: "low" }),
    ]);
    await renderApp(community.manager);

    await pressControl("Filter requests");
    await pressControl("Cedar Row", "radio");
    await pressControl("High", "radio");
    await pressControl("Show requests");

    await expectRowTitles(["Cedar leak"]);
  });

  it("marks a request that has waited too long as overdue", async () => {
    const community = await createCommunity(server);
    await createRequest(server, community, { title: "Slow drain", isOverdue: true });
    await createRequest(server, community, { title: "Loose tile" });

    await renderApp(community.manager);

    await expectText("Loose tile");
    expect(screen.getByRole("button", { name: /, Overdue/ })).toHaveAccessibleName(/^Slow drain/);
  });
});

describe("a resident's list", () => {
  it("shows their own requests, unfinished ones first", async () => {
    const community = await createCommunity(server);
    const neighbor = await addMember(server, community.property, { unit: "7A" });
    await Promise.all([
      createRequest(server, community, { title: "Old lock", status: "closed" }),
      createRequest(server, community, { title: "Slow drain", createdAt: getDaysAgo(3) }),
      createRequest(server, community, { title: "Loose tile", reporterId: neighbor.id }),
    ]);
    await renderApp(community.member);

    await openTab("Requests");

    await expectRowTitles(["Slow drain", "Old lock"]);
  });

  it("of a manager who lives there leaves out what they filed for others", async () => {
    const community = await createCommunity(server);
    const { manager, member, organization, property } = community;
    await server.firestore
      .doc(`memberships/${organization.id}_${manager.id}`)
      .update({ propertyId: property.id, unit: "9C", unitKey: "9c" });
    const filedByManager = { reporterId: manager.id };
    await Promise.all([
      createRequest(server, community, { ...filedByManager, title: "My oven", unit: "9C" }),
      createRequest(server, community, { ...filedByManager, title: "Tile", residentId: member.id }),
    ]);

    await renderApp(manager, { path: "my-requests" });

    await expectRowTitles(["My oven"]);
  });

  it("says when the technician is coming", async () => {
    const community = await createCommunity(server);
    const provider = await createProvider(server, community.property);
    await createJob(server, community, provider, { status: "scheduled" });

    await renderApp(community.member, { path: "requests" });

    await expectText(/^(Today|Tomorrow) at/);
  });

  it("is summed up on Home by the repair that is furthest along", async () => {
    const community = await createCommunity(server);
    const provider = await createProvider(server, community.property);
    await createJob(server, community, provider, { status: "scheduled" });
    await createRequest(server, community, { title: "Slow drain" });

    await renderApp(community.member);

    await expectText(/^Technician arrives (today|tomorrow) at/);
    await expectNoText(/Slow drain/);
  });
});
