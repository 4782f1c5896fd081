import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { createMessage } from "../../factories/messages";
import { createCommunity } from "../../factories/people";
import { createPhoto } from "../../factories/photos";
import { renderApp, server } from "../../support/renderApp";
import { enterText, expectText, pressControl } from "../../support/userActions";
import { createMemberChat } from "../messages/support";

const DESCRIPTION = "The dishwasher won't drain";

async function sendRequest() {
  await pressControl("Send request");
  await expectText("Progress");
}

/** Opens the chat at `path` as `manager` and sends the message `DESCRIPTION` as a request. */
async function sendMessageAsRequest({
  manager,
  path,
}: Awaited<ReturnType<typeof createMemberChat>>) {
  await renderApp(manager, { path });
  await pressControl(new RegExp(`: ${DESCRIPTION}$`));
  await pressControl("Create a request from this");
  await sendRequest();
}

function listRequests(orgId: string) {
  return readQuery(getCollection(server.firestore, "requests").where("orgId", "==", orgId));
}

describe("a request that a manager sends from a resident's message", () => {
  it("holds the resident, the unit, and the message's text and photo", async () => {
    const chat = await createMemberChat();
    const { organization, member, threadId } = chat;
    const photoKeys = [await createPhoto(server, member)];
    await createMessage(server, threadId, member, { text: DESCRIPTION, photoKeys });

    await sendMessageAsRequest(chat);

    expect(await listRequests(organization.id)).toMatchObject([
      { residentId: member.id, unit: "4B", description: DESCRIPTION, photoKeys },
    ]);
  });

  it("notifies the resident, who opens it from the notification", async () => {
    const chat = await createMemberChat();
    await createMessage(server, chat.threadId, chat.member, { text: DESCRIPTION });
    await sendMessageAsRequest(chat);

    await renderApp(chat.member, { path: "notifications" });
    await pressControl(/Dana Whitfield opened a request for you/);

    await expectText("Filed by Dana Whitfield");
  });
});

it("a manager who lives in the community sends a request for their own unit from My home", async () => {
  const { organization, property, manager } = await createCommunity(server);
  await server.call(manager, "updateMembershipUnit", {
    orgId: organization.id,
    userId: manager.id,
    propertyId: property.id,
    unit: "7C",
  });
  await renderApp(manager, { path: "my-home" });

  await pressControl(/^Report an issue/);
  await enterText("What is wrong?", DESCRIPTION);
  await sendRequest();

  expect(await listRequests(organization.id)).toMatchObject([
    { reporterId: manager.id, unit: "7C", description: DESCRIPTION },
  ]);
});
