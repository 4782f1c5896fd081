import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { postAnnouncement } from "../../factories/community";
import { addMember, createCommunity, createProperty } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";

async function countBroadcasts(orgId: string) {
  return (await server.firestore.collection("broadcasts").where("orgId", "==", orgId).get()).size;
}

describe("a manager", () => {
  it("previews the number of recipients, then posts", async () => {
    const { property, manager, member } = await createCommunity(server);
    await addMember(server, property, { unit: "1C" });
    await renderApp(manager);
    await openTab("Community");
    await pressControl("Post to the community");
    await pressControl("New announcement");
    await enterText("Title", "Pool closed Monday");
    await enterText("Message", "We are retiling the steps.");
    await pressControl("Pin to the top", "switch");

    await pressControl("Preview");
    await expectText("Goes to 2 people");
    await pressControl("Post announcement");

    await expectText("Sent to 2 people");
    await screen.findByRole("button", { name: /^Pool closed Monday · Pinned/ });
    expect(await server.listNotifications(member)).toMatchObject([
      { title: "Pool closed Monday", shouldPush: true },
    ]);
  });

  it("sees only one property's residents counted when addressing that property", async () => {
    const { organization, manager } = await createCommunity(server);
    await addMember(server, await createProperty(server, organization.id, { name: "Annex" }));
    await renderApp(manager, { path: "announcement-editor" });
    await enterText("Title", "Elevator service");
    await enterText("Message", "Out until noon.");

    await pressControl("Annex", "radio");
    await pressControl("Preview");

    await expectText("Goes to 1 person");
  });

  it("edits an announcement without notifying again", async () => {
    const community = await createCommunity(server);
    const { announcementId, orgId } = await postAnnouncement(server, community, { pushed: true });
    await renderApp(community.manager, { path: `announcements/${announcementId}` });
    await pressControl("More actions");
    await pressControl("Edit");

    await enterText("Title", "Water off Friday");
    await pressControl("Save changes");

    await screen.findByRole("heading", { name: "Water off Friday" });
    expect(await countBroadcasts(orgId)).toBe(1);
  });

  it("is asked before leaving an unsent announcement", async () => {
    await renderApp((await createCommunity(server)).manager, { path: "announcement-editor" });
    await enterText("Title", "Pool closed Monday");

    await pressControl("Back");

    await expectText("Discard your changes?");
  });

  it("unpins an announcement", async () => {
    const community = await createCommunity(server);
    const { announcementId } = await postAnnouncement(server, community, { pinned: true });
    await renderApp(community.manager, { path: `announcements/${announcementId}` });

    await pressControl("More actions");
    await pressControl("Unpin");

    await expectNoText("Pinned");
    expect((await server.read("announcements", announcementId)).pinned).toBe(false);
  });

  it("deletes an announcement and returns to the feed", async () => {
    const community = await createCommunity(server);
    await postAnnouncement(server, community);
    await renderApp(community.manager, { path: "community" });
    await pressControl(/^Water off Thursday/);

    await pressControl("More actions");
    await pressControl("Delete");
    await expectText("Delete this announcement?");
    await pressControl("Delete");

    await expectText("Nothing posted yet");
  });

  it("prints an announcement with the join QR code", async () => {
    const community = await createCommunity(server);
    const { announcementId } = await postAnnouncement(server, community);
    const { services } = await renderApp(community.manager, {
      path: `announcements/${announcementId}`,
    });

    await pressControl("Share or print");
    await pressControl("Print");

    await waitFor(() =>
      expect(services.documentSharing.printHtml).toHaveBeenCalledWith(
        expect.stringMatching(/<h1>Water off Thursday<\/h1>.*<svg.*\w{5}-\w{5}/s),
      ),
    );
  });
});

describe("a member's Home", () => {
  it("shows announcements to their property and none to another", async () => {
    const community = await createCommunity(server);
    const annex = await createProperty(server, community.organization.id, { name: "Annex" });
    await postAnnouncement(server, community, { title: "Annex only", propertyId: annex.id });
    await postAnnouncement(server, community, { propertyId: community.property.id });
    await renderApp(community.member);

    await pressControl("See all announcements");

    await expectText("Water off Thursday");
    await expectNoText("Annex only");
  });

  it("shows only the newest announcement beside a pinned one", async () => {
    const community = await createCommunity(server);
    await postAnnouncement(server, community, { title: "Pool rules", pinned: true });
    await postAnnouncement(server, community, { title: "Older news" });
    await postAnnouncement(server, community, { title: "Newest news" });

    await renderApp(community.member);

    await expectText("Pool rules");
    await expectText("Newest news");
    await expectNoText("Older news");
  });

  it("leads to an announcement whose link opens", async () => {
    const community = await createCommunity(server);
    await postAnnouncement(server, community, { body: "Minutes: https://example.com/minutes" });
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp(community.member);
    await pressControl(/^Water off Thursday/);

    await pressControl("https://example.com/minutes", "link");

    expect(openUrl).toHaveBeenCalledWith("https://example.com/minutes");
  });

  it("welcomes a new member and opens the request form", async () => {
    await renderApp((await createCommunity(server)).member);
    await expectText("Welcome to Maple Court");

    await pressControl("Report an issue");

    expect(await screen.findByRole("button", { name: "Send request" })).toBeOnTheScreen();
  });

  it("calls the office", async () => {
    const { member } = await createCommunity(server, { officePhone: "(512) 555-0100" });
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp(member);

    await pressControl(/^Call the office/);

    expect(openUrl).toHaveBeenCalledWith("tel:5125550100");
  });
});
