import { screen, waitFor } from "@testing-library/react-native";
import { createOffers } from "../../factories/dispatch";
import { createRequest } from "../../factories/maintenance";
import { createCommunity, createProvider, type Community } from "../../factories/people";
import { createPhoto } from "../../factories/photos";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";

const BUSINESS_NAMES = ["Alpha Pipes", "Brightwater Drains", "Cedar Plumbing", "Delta Drains"];

/** Creates one plumber per business name, ranked in that order. */
function createRankedProviders({ property }: Community) {
  return Promise.all(
    BUSINESS_NAMES.map((businessName, index) =>
      createProvider(server, property, { businessName, ratingAvg: 5 - index }),
    ),
  );
}

async function openMatch(community: Community) {
  const request = await createRequest(server, community, { status: "approved" });
  await renderApp(community.manager, { path: `requests/${request.id}/match` });
  return request;
}

function listSelectedNames() {
  return screen
    .queryAllByRole("checkbox", { name: /score/, checked: true })
    .map((card) => card.props.accessibilityLabel.split(" · ")[0]);
}

async function setUpOffer(options?: Parameters<typeof createOffers>[3]) {
  const community = await createCommunity(server);
  const provider = await createProvider(server, community.property);
  const { requestId, offerIds } = await createOffers(server, community, [provider], options);
  return { ...community, provider, requestId, offerId: offerIds[0] };
}

describe("a manager", () => {
  it("sends offers with a limit and a note to the preselected best three", async () => {
    const community = await createCommunity(server);
    const providers = await createRankedProviders(community);
    const request = await openMatch(community);

    await pressControl("Add a note");
    await enterText("Note to the technician", "Park behind the gate");
    await enterText("Not to exceed", "$1,234.50");
    await pressControl("Send 3 offers");

    await screen.findByRole("button", { name: "Withdraw offers" });
    const { activeOfferIds } = await server.read("requests", request.id);
    expect(await Promise.all(activeOfferIds.map((id) => server.read("offers", id)))).toMatchObject(
      providers.slice(0, 3).map(({ id }) => ({
        providerId: id,
        capAmount: "1234.50",
        managerNote: "Park behind the gate",
      })),
    );
  });

  it("finds an own technician preselected ahead of better scores, and filters to them", async () => {
    const community = await createCommunity(server);
    const providers = await createRankedProviders(community);
    await server.call(community.manager, "setProviderPreferred", {
      orgId: community.organization.id,
      providerId: providers[3].id,
      isPreferred: true,
    });
    await openMatch(community);

    await expectText("Our technician");
    expect(listSelectedNames()).toEqual(["Alpha Pipes", "Brightwater Drains", "Delta Drains"]);

    await pressControl("Only our own (1)", "checkbox");
    await screen.findByRole("button", { name: "Send 1 offer" });
    expect(listSelectedNames()).toEqual(["Delta Drains"]);
  });

  it("reads the distance in miles and kilometers, and the credentials as self-reported", async () => {
    const community = await createCommunity(server);
    await createProvider(server, { ...community.property, lat: community.property.lat + 0.029 });
    await openMatch(community);

    await expectText(/^2\.0 mi \(3\.2 km\)/);
    await expectText("License M-40218 · Insured through Dec 31, 2099");
    await expectText(/license and insurance are self-reported/);
  });

  it("reads how each technician's score adds up", async () => {
    const community = await createCommunity(server);
    await createProvider(server, community.property, { ratingAvg: 4, jobsDone: 4 });
    await openMatch(community);

    await screen.findByRole("checkbox", { name: /score 84 out of 100/ });
    const terms = screen.getAllByText(/^(Trade|Distance|Rating|Jobs) \d+$/);
    ["Trade 40", "Distance 25", "Rating 16", "Jobs 3"].forEach((text, index) =>
      expect(terms[index]).toHaveTextContent(text),
    );
  });

  it("cannot select a fourth technician", async () => {
    const community = await createCommunity(server);
    await createRankedProviders(community);
    await openMatch(community);

    await pressControl(/^Delta Drains/, "checkbox");

    await expectText("You can send up to 3 offers. Deselect one first.");
    expect(listSelectedNames()).toEqual(BUSINESS_NAMES.slice(0, 3));
  });

  it("is told why nobody is eligible", async () => {
    const community = await createCommunity(server);
    await createProvider(server, community.property, { insuranceExpiry: "2020-01-01" });
    await openMatch(community);

    await expectText("1 technician has expired insurance");
  });

  it("withdraws the offers of a request", async () => {
    const { manager, requestId, offerId } = await setUpOffer();
    await renderApp(manager, { path: `requests/${requestId}` });

    await pressControl("Withdraw offers");
    await pressControl("Withdraw");

    await expectNoText("Withdraw offers");
    expect((await server.read("offers", offerId)).status).toBe("withdrawn");
  });

  it("sees that no technician accepted, with the reason, and who declined on Match", async () => {
    const { manager, provider, requestId, offerId } = await setUpOffer();
    await server.call(provider, "declineOffer", { offerId, reason: "Fully booked" });
    await renderApp(manager, { path: `requests/${requestId}` });

    await expectText("No technician accepted");
    await expectText("“Fully booked”");
    await pressControl(/^Match/);

    await expectText("Declined earlier");
  });

  it("invites a technician by code, and then finds them listed", async () => {
    const { manager, property } = await createCommunity(server);
    const provider = await createProvider(server, property);
    await renderApp(manager, { path: "technicians" });
    const code = (await screen.findByLabelText(/^Invite code /)).props.children;

    await renderApp(provider);
    await pressControl("Enter a client's code");
    await enterText("Invite code", ` ${code.toLowerCase()} `);
    await pressControl("Join");
    await expectText("You are one of their own technicians");

    await renderApp(manager, { path: "technicians" });
    await expectText("Ortega Plumbing");
  });
});

describe("a technician", () => {
  it("sees the request's photos and the manager's note on the offer and on the job", async () => {
    const owner = { id: "reporter" };
    const photoKeys = [await createPhoto(server, owner), await createPhoto(server, owner)];
    const { provider, offerId } = await setUpOffer({
      request: { photoKeys },
      note: "Park behind the gate",
    });
    await renderApp(provider, { path: `offers/${offerId}` });

    await screen.findByRole("button", { name: "Photo 2 of 2" });
    await expectText("Park behind the gate");
    await pressControl("Accept job");

    await screen.findByRole("button", { name: "Schedule visit" });
    expect(screen.getByRole("button", { name: "Photo 2 of 2" })).toBeOnTheScreen();
    await expectText("Park behind the gate");
  });

  it("reads an offer's scope, address, urgency and deadline", async () => {
    const description = "Water drips from the trap.";
    const { provider, property, offerId } = await setUpOffer({
      request: { description, urgency: "high" },
    });
    const expiresAt = new Date("2099-03-10T19:00:00Z");
    await server.firestore.doc(`offers/${offerId}`).update({ expiresAt });

    await renderApp(provider, { path: `offers/${offerId}` });

    await expectText(description);
    await expectText(property.address);
    await expectText("High");
    await expectText("Deadline: Mar 10, 2099 at 2:00 PM");
  });

  it("reads an offer's spending limit and the time left to answer", async () => {
    const { provider, offerId } = await setUpOffer({ capAmount: "150.00" });

    await renderApp(provider, { path: `offers/${offerId}` });

    await expectText("$150.00");
    await expectText(/^(24h 0|23h \d+)m$/);
  });

  it("declines an offer with a reason", async () => {
    const { provider, offerId } = await setUpOffer();
    await renderApp(provider, { path: `offers/${offerId}` });

    await pressControl("Decline");
    await pressControl("Too far away");
    await pressControl("Decline offer");

    await expectText("No open offers");
    expect(await server.read("offers", offerId)).toMatchObject({
      status: "declined",
      declineReason: "Too far away",
    });
  });

  it("cannot accept an offer past its deadline", async () => {
    const { provider, offerId } = await setUpOffer();
    await server.firestore.doc(`offers/${offerId}`).update({ expiresAt: new Date(0) });
    await renderApp(provider, { path: `offers/${offerId}` });

    await expectText("This offer expired");
    expect(screen.queryByRole("button", { name: "Accept job" })).toBeNull();
  });

  it("is sent to the profile when lapsed insurance prevents accepting", async () => {
    const { provider, offerId } = await setUpOffer();
    await server.firestore
      .doc(`providerProfiles/${provider.id}`)
      .update({ insuranceExpiry: "2020-01-01" });
    await renderApp(provider, { path: `offers/${offerId}` });

    await pressControl("Accept job");

    expect(await screen.findByRole("button", { name: "Open my profile" })).toBeOnTheScreen();
  });

  it("cannot accept an offer while offline", async () => {
    const { provider, offerId } = await setUpOffer();
    const app = await renderApp(provider, { path: `offers/${offerId}` });
    await screen.findByRole("button", { name: "Accept job" });

    await app.setOffline(true);

    await waitFor(() => expect(screen.getByRole("button", { name: "Accept job" })).toBeDisabled());
  });

  it("blocks an organization from its offer, and finds it blocked among the clients", async () => {
    const { provider, offerId } = await setUpOffer();
    await renderApp(provider, { path: `offers/${offerId}` });

    await pressControl("More actions");
    await pressControl("Block Maple Court HOA");
    await pressControl("Block");
    await expectText("Maple Court HOA blocked");

    await renderApp(provider, { path: "clients" });
    await expectText("Blocked. You get no offers from them.");
  });
});
