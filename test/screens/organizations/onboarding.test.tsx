import { useLookup } from "@commonkeep/app/src/hooks/organizations/useLookup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { createRequest } from "../../factories/maintenance";
import { APPLICATION, createApplication, createInviteCode } from "../../factories/organizations";
import { createCommunity, createUser } from "../../factories/people";
import { AMBIGUOUS_ADDRESS, OUTAGE_ADDRESS } from "../../fakes/fakeGeocoder";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";
import { expectTab } from "../accounts/support";

async function enterApplicationAddress(address: string) {
  const applicant = await createUser(server, "manager");
  await renderApp(applicant);
  await enterText("First property address", address);
  return applicant;
}

async function readAllStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("the application", () => {
  it("asks for the city when an address is ambiguous", async () => {
    await enterApplicationAddress(AMBIGUOUS_ADDRESS);

    await expectText("Address not found");
    await expectText(/Add the city or ZIP code/);
  });

  it("does not blame the address for a geocoder outage", async () => {
    await enterApplicationAddress(OUTAGE_ADDRESS);

    await expectText("We can't check addresses right now");
    await expectNoText("Address not found");
  });

  it("disables Submit as soon as a found address is edited", async () => {
    await enterApplicationAddress(APPLICATION.address);
    await expectText(/^Address found/);

    await enterText("First property address", "2600 Juniper");

    expect(screen.getByRole("button", { name: "Submit application" })).toBeDisabled();
  });

  it("keeps the later answer when an earlier one arrives after it", async () => {
    const resolvers = new Map<string, (result: string) => void>();
    const fetchResult = (query: string) =>
      new Promise<string>((resolve) => resolvers.set(query, resolve));
    const { result, rerender } = renderHook((query: string) => useLookup(query, fetchResult, 0), {
      initialProps: "earlier",
    });
    await waitFor(() => expect(resolvers.has("earlier")).toBe(true));
    rerender("later");
    await waitFor(() => expect(resolvers.has("later")).toBe(true));

    await act(async () => resolvers.get("later")("later point"));
    await act(async () => resolvers.get("earlier")("earlier point"));

    expect(result.current).toMatchObject({ status: "found", result: "later point" });
  });

  it("keeps what was typed across a restart", async () => {
    const applicant = await enterApplicationAddress("2600 Juniper");
    await enterText("Organization name", "Juniper Ridge HOA");

    await renderApp(applicant);

    expect(await screen.findByLabelText("Organization name")).toHaveDisplayValue(
      "Juniper Ridge HOA",
    );
    expect(screen.getByLabelText("First property address")).toHaveDisplayValue("2600 Juniper");
  });

  it("can be withdrawn while it is pending", async () => {
    const { applicant } = await createApplication(server);
    await renderApp(applicant);

    await pressControl("Withdraw application");
    await pressControl("Withdraw");

    await expectText("Set up your organization");
  });

  it("is not needed by a new manager who holds a manager's code", async () => {
    const code = await createInviteCode(server, await createCommunity(server), "manager");
    await renderApp(await createUser(server, "manager"));

    await pressControl(/^I have an invite code/);
    await enterText("Invite code", code);
    await expectText("You'll join as a manager");
    await pressControl("Join community");

    await expectTab("More");
  });
});

describe("joining", () => {
  it("shows the community for a code pasted with spaces, a dash and in lower case", async () => {
    const code = (await createInviteCode(server, await createCommunity(server))).toLowerCase();
    await renderApp(await createUser(server, "member"));

    await enterText("Invite code", ` ${code.slice(0, 5)}-${code.slice(5)} `);

    await expectText("Maple Court HOA");
  });

  it("explains a wrong code and keeps Join disabled", async () => {
    await renderApp(await createUser(server, "member"));

    await enterText("Invite code", "AAAAA-AAAAA");

    await expectText(/This code doesn't work/);
    expect(screen.getByRole("button", { name: "Join community" })).toBeDisabled();
  });

  it("asks a resident for their unit", async () => {
    const code = await createInviteCode(server, await createCommunity(server));
    await renderApp(await createUser(server, "member"), { path: `join?code=${code}` });

    await pressControl("Join community");

    await expectText("Enter the unit, such as 4B.");
  });

  it("lets a resident join a second community and switch back", async () => {
    const { member } = await createCommunity(server);
    const code = await createInviteCode(
      server,
      await createCommunity(server, { name: "Oakline Rentals" }),
    );
    await renderApp(member, { path: "account" });
    await pressControl("Join another community");
    await enterText("Invite code", code);
    await enterText("Your unit", "3A");
    await pressControl("Join community");
    await expectText(/Unit 3A/);

    await pressControl("Account and settings");
    await pressControl(/^Maple Court HOA/);

    await expectTab("Home");
    await expectText(/Unit 4B/);
  });
});

it("a removed member is told so, and the phone forgets the community's records", async () => {
  const community = await createCommunity(server);
  const { organization, manager, member } = community;
  await createRequest(server, community, { title: "Bedroom window is stuck" });
  await renderApp(member);
  await openTab("Requests");
  await waitFor(async () => expect(await readAllStoredText()).toContain("Bedroom window"));

  await server.call(manager, "removeMembership", { orgId: organization.id, userId: member.id });

  await expectText("You're no longer part of Maple Court HOA");
  await waitFor(async () => expect(await readAllStoredText()).not.toContain("Bedroom window"));
});
