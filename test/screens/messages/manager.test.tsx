import { screen } from "@testing-library/react-native";
import { createMessage } from "../../factories/messages";
import { createCommunity } from "../../factories/people";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectNoText, expectText, pressControl } from "../../support/userActions";
import { createJobChat, createMemberChat, listTexts, sendText } from "./support";

describe("a manager", () => {
  it("writes to a resident first", async () => {
    const { organization, manager, member } = await createCommunity(server);
    await renderApp(manager, { path: "messages" });

    await pressControl("New message");
    await pressControl(/^Maya Chen/);
    await sendText("Your package is here");

    await expectText(/· Sent$/);
    expect(await listTexts(`member_${organization.id}_${member.id}`)).toEqual([
      "Your package is here",
    ]);
  });

  it("filters and searches the threads", async () => {
    const { organization, manager, member } = await createJobChat();
    await server.call(member, "getOrCreateThread", { orgId: organization.id });
    await renderApp(manager, { path: "messages" });
    await expectText("Luis Ortega");

    await pressControl("Residents", "radio");
    await expectText("Maya Chen");
    await expectNoText("Luis Ortega");

    await pressControl("All", "radio");
    await enterText("Search name, unit or job", "sink 104");
    await expectNoText("Maya Chen");
    await expectText("Luis Ortega");
  });

  it("turns a resident's message into a prefilled request", async () => {
    const { member, manager, threadId, path } = await createMemberChat();
    await createMessage(server, threadId, member, { text: "The dishwasher won't drain" });
    await renderApp(manager, { path });

    await pressControl(/: The dishwasher won't drain$/);
    await pressControl("Create a request from this");

    expect(await screen.findByDisplayValue("The dishwasher won't drain")).toBeOnTheScreen();
  });

  it("reports a message", async () => {
    const { manager, provider, threadId, path } = await createJobChat();
    await createMessage(server, threadId, provider, { text: "Pay me in cash" });
    await renderApp(manager, { path });

    await pressControl(/: Pay me in cash$/);
    await pressControl("Report message");
    await pressControl("Spam or scam");
    await pressControl("Send report");

    await expectText("Report sent. Thank you.");
    const reports = server.firestore.collection("messageReports").where("threadId", "==", threadId);
    expect((await reports.get()).docs.map((report) => report.get("text"))).toEqual([
      "Pay me in cash",
    ]);
  });

  it("blocks a technician, which ends the chat of a paid job", async () => {
    const { manager, path } = await createJobChat({ status: "paid" });
    await renderApp(manager, { path });

    await pressControl("More actions");
    await pressControl("Block Ortega Plumbing");
    await pressControl("Block");

    await expectText(/^This chat has ended/);
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});
