import { describe, expect, it } from "vitest";
import { createMemberThread, createMessage } from "../factories/messages";
import {
  APPLICATION,
  createApplication,
  DECLINE_REASON,
  declineApplication,
} from "../factories/organizations";
import { createCommunity } from "../factories/people";
import { createPhoto } from "../factories/photos";
import {
  clickButton,
  expectNoAxeViolations,
  expectText,
  openConsole,
  openConsoleAsAdmin,
  openView,
  server,
  signIn,
} from "./consolePage";

const REPORTED_TEXT = "<b>Pay me</b> in cash or else";

/** Has a manager report a member's message with one photo, and returns a function that reads the message. */
async function createReport() {
  const community = await createCommunity(server);
  const threadId = await createMemberThread(server, community);
  const messageId = await createMessage(server, threadId, community.member, {
    text: REPORTED_TEXT,
    photoKeys: [await createPhoto(server, community.member)],
  });
  const input = { threadId, messageId, reason: "This is a threat" };
  await server.call(community.manager, "reportMessage", input);
  return async () =>
    (await server.firestore.doc(`threads/${threadId}/messages/${messageId}`).get()).data();
}

describe("signing in", () => {
  it("a wrong password is refused, and the e-mail address stays in the form", async () => {
    const { manager } = await createCommunity(server);
    const page = await openConsole();

    await signIn(page, manager, "wrong password");

    await expectText(page.getByRole("alert"), "That email and password don't match.");
    expect(await page.getByLabel("Email").inputValue()).toBe(manager.email);
  });

  it("a manager without the platformAdmin claim does not get in", async () => {
    const { applicant } = await createApplication(server);
    const page = await openConsole();

    await signIn(page, applicant);

    await expectText(page, "This console is for platform admins");
    expect(await page.getByRole("navigation").count()).toBe(0);
  });

  it("an admin who signs out stays signed out after a reload", async () => {
    const page = await openConsoleAsAdmin();
    await clickButton(page, "Sign out");
    await page.getByRole("heading", { name: "Sign in" }).waitFor();

    await page.reload();

    await page.getByRole("heading", { name: "Sign in" }).waitFor();
    expect(await page.getByRole("navigation").count()).toBe(0);
  });
});

describe("applications", () => {
  it("a new application appears live, with its address and applicant", async () => {
    const page = await openConsoleAsAdmin();
    await expectText(page, "No applications are waiting");

    const { applicant } = await createApplication(server);

    const cardText = await page.getByRole("article", { name: APPLICATION.name }).innerText();
    for (const expectedText of [APPLICATION.address, applicant.displayName, applicant.email])
      expect(cardText).toContain(expectedText);
  });

  it("an admin approves an application, which moves to the past ones", async () => {
    const { orgId } = await createApplication(server);
    const page = await openConsoleAsAdmin();

    await clickButton(page, "Approve");
    await clickButton(page.getByRole("dialog"), "Approve");

    await expectText(page.getByRole("status"), `${APPLICATION.name} is approved`);
    expect((await server.read("organizations", orgId))?.status).toBe("approved");
    await openView(page, "Past applications");
    await expectText(page.getByRole("article"), "Approved");
  });

  it("an admin cannot decline without a reason", async () => {
    const { orgId } = await createApplication(server);
    const page = await openConsoleAsAdmin();

    await clickButton(page, "Decline");
    await page.getByLabel("Reason").fill("  No  ");
    await clickButton(page.getByRole("dialog"), "Decline");

    await expectText(page.getByRole("alert"), "Enter at least 5 characters.");
    expect((await server.read("organizations", orgId))?.status).toBe("pending");
  });

  it("an admin declines with a reason, which the past application shows", async () => {
    await createApplication(server);
    const page = await openConsoleAsAdmin();

    await clickButton(page, "Decline");
    await page.getByLabel("Reason").fill(DECLINE_REASON);
    await clickButton(page.getByRole("dialog"), "Decline");

    await expectText(page.getByRole("status"), `${APPLICATION.name} is declined`);
    await openView(page, "Past applications");
    await expectText(page.getByRole("article"), DECLINE_REASON);
  });

  it("a failed decline is shown, and keeps the reason", async () => {
    await createApplication(server);
    const page = await openConsoleAsAdmin();
    await page.route("**/runOperation/**", (route) => route.abort());

    await clickButton(page, "Decline");
    await page.getByLabel("Reason").fill(DECLINE_REASON);
    await clickButton(page.getByRole("dialog"), "Decline");

    await expectText(page.getByRole("alert"), "That didn't go through.");
    expect(await page.getByRole("textbox").inputValue()).toBe(DECLINE_REASON);
  });

  it("past applications load 20 at a time", async () => {
    for (let index = 0; index < 21; index++)
      await declineApplication(server, (await createApplication(server)).orgId);
    const page = await openConsoleAsAdmin();
    await openView(page, "Past applications");
    await page.getByRole("button", { name: "Show more" }).waitFor();
    expect(await page.getByRole("article").count()).toBe(20);

    await clickButton(page, "Show more");

    await page.getByRole("button", { name: "Show more" }).waitFor({ state: "detached" });
    expect(await page.getByRole("article").count()).toBe(21);
  });
});

describe("reported messages", () => {
  it("a report shows the message as text, its photo and the reason", async () => {
    await createReport();
    const page = await openConsoleAsAdmin();

    await openView(page, "Reported messages");

    await page.getByRole("img", { name: "Attachment 1" }).waitFor();
    const cardText = await page.getByRole("article").innerText();
    for (const expectedText of [REPORTED_TEXT, "This is a threat", "Maya Chen", "Dana Whitfield"])
      expect(cardText).toContain(expectedText);
  });

  it.each([
    { buttonName: "Remove message", statusText: "Message removed", expectedText: "" },
    { buttonName: "Keep message", statusText: "Message kept", expectedText: REPORTED_TEXT },
  ])("$buttonName resolves the report", async ({ buttonName, statusText, expectedText }) => {
    const readMessage = await createReport();
    const page = await openConsoleAsAdmin();
    await openView(page, "Reported messages");

    await clickButton(page, buttonName);
    await clickButton(page.getByRole("dialog"), buttonName);

    await expectText(page, "No reports are waiting");
    expect((await readMessage())?.text).toBe(expectedText);
    await openView(page, "Past reports");
    await expectText(page.getByRole("article"), statusText);
  });
});

describe("axe finds no violation, light or dark, in", () => {
  it("the sign-in page and the refusal", async () => {
    const { manager } = await createCommunity(server);
    const page = await openConsole();
    await signIn(page, manager, "wrong password");
    await page.getByRole("alert").waitFor();
    await expectNoAxeViolations(page);

    await signIn(page, manager);
    await expectText(page, "This console is for platform admins");
    await expectNoAxeViolations(page);
  });

  it("the applications and the decline dialog", async () => {
    await createApplication(server);
    await declineApplication(server, (await createApplication(server)).orgId);
    const page = await openConsoleAsAdmin();
    await openView(page, "Past applications");
    await expectText(page, DECLINE_REASON);
    await expectNoAxeViolations(page);

    await openView(page, "Pending applications");
    await expectText(page, "Waiting for review");
    await expectNoAxeViolations(page);

    await clickButton(page, "Decline");
    await clickButton(page.getByRole("dialog"), "Decline");
    await page.getByRole("alert").waitFor();
    await expectNoAxeViolations(page);
  });

  it("the reports and an empty list, in a narrow window", async () => {
    await createReport();
    const page = await openConsoleAsAdmin();
    await page.setViewportSize({ width: 360, height: 740 });
    await expectText(page, "No applications are waiting");
    await expectNoAxeViolations(page);

    await openView(page, "Reported messages");
    await page.getByRole("img", { name: "Attachment 1" }).waitFor();
    await expectNoAxeViolations(page);
  });
});
