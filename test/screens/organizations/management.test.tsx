import { formatInviteCode } from "@commonkeep/domain/organizations/inviteCodes";
import { screen } from "@testing-library/react-native";
import jsQR from "jsqr";
import { Share, StyleSheet } from "react-native";
import sharp from "sharp";
import { createRequest } from "../../factories/maintenance";
import { createInviteCode } from "../../factories/organizations";
import { addManager, addMember, createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import {
  enterText,
  expectNoText,
  expectText,
  openTab,
  pressControl,
} from "../../support/userActions";

/** Paints `view` and its absolutely positioned children, and decodes the picture. */
async function scanQrCode(view: ReturnType<typeof screen.getByRole>) {
  const styles = view
    .findAll(({ type }) => type === "View")
    .map(({ props }) => StyleSheet.flatten(props.style));
  const rectangles = styles.map(
    ({ left = 0, top = 0, width, height, backgroundColor }) =>
      `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${backgroundColor}"/>`,
  );
  const [{ width, height }] = styles;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rectangles.join("")}</svg>`;
  const pixels = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return jsQR(new Uint8ClampedArray(pixels), width, height)?.data;
}

async function renderAsManager(path: string, organizationFields = {}) {
  const community = await createCommunity(server, organizationFields);
  await renderApp(community.manager, { path });
  return community;
}

describe("More", () => {
  it("offers Inspections to a landlord", async () => {
    await renderAsManager("more", { type: "landlord" });

    expect(await screen.findByRole("button", { name: "Inspections" })).toBeOnTheScreen();
  });

  it("does not offer Inspections to an association", async () => {
    await renderAsManager("more");

    await expectText("2 people");
    expect(screen.queryByRole("button", { name: "Inspections" })).toBeNull();
  });
});

describe("properties", () => {
  it("a manager adds one", async () => {
    await renderAsManager("properties");

    await pressControl("Add property");
    await enterText("Property name", "Cedar Row");
    await enterText("Address", "75 Cedar Row, Austin");
    await pressControl("Save property");

    await expectText("No residents yet");
    await pressControl("Back");
    expect(await screen.findByRole("button", { name: /^Cedar Row/ })).toBeOnTheScreen();
  });

  it("a manager chooses the maintenance contact", async () => {
    const { organization, property, manager } = await createCommunity(server);
    const colleague = await addManager(server, organization.id);
    await renderApp(manager, { path: `properties/${property.id}` });

    await pressControl("Edit property");
    await pressControl("Maintenance contact");
    await pressControl("Sam Rivera", "radio");
    await pressControl("Save property");

    await expectText("Property saved");
    expect((await server.read("properties", property.id)).maintenanceContactId).toBe(colleague.id);
  });
});

describe("people", () => {
  it("a search finds someone beyond the first page", async () => {
    const { property, manager } = await createCommunity(server);
    await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        addMember(server, property, { unit: `${index + 1}` }),
      ),
    );
    await addMember(server, property, { unit: "99", displayName: "Zoë Quinn" });
    await renderApp(manager, { path: "people" });

    await enterText("Search by name or unit", "zoe");

    await expectText("Zoë Quinn");
    await expectNoText("Maya Chen");
  });

  it("a manager corrects a unit", async () => {
    await renderAsManager("people");

    await pressControl(/^Maya Chen/);
    await pressControl("Change unit");
    await enterText("Unit", "4D");
    await pressControl("Save unit");

    await expectText("Unit 4D");
  });

  it("a manager removes someone who moved out", async () => {
    await renderAsManager("people");

    await pressControl(/^Maya Chen/);
    await pressControl("Remove from Maple Court HOA");
    await pressControl("Remove");

    await expectText("Maya Chen was removed");
    await expectNoText("Maya Chen");
  });

  it("a manager opens a chat with a resident", async () => {
    const { organization, member } = await renderAsManager("people");

    await pressControl(/^Maya Chen/);
    await pressControl("Send a message");

    await expectNoText("People");
    const thread = await server.read("threads", `member_${organization.id}_${member.id}`);
    expect(thread.memberId).toBe(member.id);
  });
});

describe("invites", () => {
  it("a manager shares the code with its link", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const community = await createCommunity(server);
    const code = await createInviteCode(server, community);
    await renderApp(community.manager, { path: "invites" });

    await pressControl("Share invite");

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(
        `${formatInviteCode(code)}.\ncommonkeep://join?code=${code}`,
      ),
    });
  });

  it("the QR code scans as the join link", async () => {
    const community = await createCommunity(server);
    const code = await createInviteCode(server, community);
    await renderApp(community.manager, { path: "invites" });

    const qrCode = await screen.findByRole("img", { name: /QR code/ });

    expect(await scanQrCode(qrCode)).toBe(`commonkeep://join?code=${code}`);
  });

  it("a manager replaces a code", async () => {
    const community = await createCommunity(server);
    const code = await createInviteCode(server, community);
    await renderApp(community.manager, { path: "invites" });

    await pressControl("Code options");
    await pressControl("Replace with a new code");
    await pressControl("Replace code");

    await expectText("Code replaced");
    await expectText(/^\w{5}-\w{5}$/);
    await expectNoText(formatInviteCode(code));
  });

  it("a manager creates a single-use code for another manager", async () => {
    await renderAsManager("invites");

    await pressControl("Managers", "radio");
    await pressControl("Create manager code");

    await expectText(/^Works once, until/);
  });
});

describe("settings", () => {
  it("a manager renames the organization", async () => {
    await renderAsManager("more");

    await pressControl("Organization settings");
    await enterText("Organization name", "Maple Court Owners");
    await pressControl("Save settings");

    await expectText("Maple Court Owners");
  });

  it("the currency is locked after the first invoice", async () => {
    await renderAsManager("organization-settings", { hasInvoices: true });

    expect(await screen.findByRole("button", { name: "Currency" })).toBeDisabled();
  });
});

describe("a board member who lives in the community", () => {
  it("is promoted by a manager's code, and finds their unit and requests in My home", async () => {
    const community = await createCommunity(server);
    await createRequest(server, community, { title: "Bedroom window is stuck" });
    const code = await createInviteCode(server, community, "manager");
    await renderApp(community.member, { path: `join?code=${code}` });

    await pressControl("Join community");
    await openTab("More");
    await pressControl("My home, Unit 4B");
    await pressControl("My requests");

    await expectText("Bedroom window is stuck");
  });

  it("adds their own unit", async () => {
    await renderAsManager("my-home");

    await pressControl("Add my unit");
    await enterText("Unit", "9C");
    await pressControl("Save unit");

    await expectText("Maple Court · Unit 9C");
  });
});
