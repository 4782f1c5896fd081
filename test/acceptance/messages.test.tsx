import { screen } from "@testing-library/react-native";
import { createMessage } from "../factories/messages";
import { addManager, createCommunity } from "../factories/people";
import { createMemberChat, expectMessagesBadge, sendText } from "../screens/messages/support";
import { renderApp, server } from "../support/renderApp";
import type { Caller } from "../support/testServer";
import { expectText, openTab, pressControl } from "../support/userActions";

const TEXT = "The hallway light is out.";

function setContact(propertyId: string, contact: Caller) {
  return server.firestore
    .doc(`properties/${propertyId}`)
    .update({ maintenanceContactId: contact.id });
}

async function sendAsMember(member: Caller) {
  await renderApp(member);
  await openTab("Messages");
  await sendText(TEXT);
  await expectText(/· Sent$/);
}

function findThreadRow() {
  return screen.findByRole("button", { name: new RegExp(`^Maya Chen, .*1 unread, ${TEXT}`) });
}

it("11. Chat routing: a member's message appears in the maintenance contact's Messages", async () => {
  const { organization, property, member, manager } = await createCommunity(server);
  const contact = await addManager(server, organization.id);
  await setContact(property.id, contact);

  await sendAsMember(member);

  await renderApp(contact);
  await openTab("Messages");
  expect(await findThreadRow()).toBeOnTheScreen();
  await expectMessagesBadge(1);

  await renderApp(manager, { path: "messages" });
  await expectText("No conversations yet");
});

it("11. Chat routing: without a contact, the message goes to the first manager", async () => {
  const { organization, member, manager } = await createCommunity(server);
  await addManager(server, organization.id);

  await sendAsMember(member);

  await renderApp(manager, { path: "messages" });
  expect(await findThreadRow()).toBeOnTheScreen();
});

it("11. Chat routing: a new contact gets the thread with its history", async () => {
  const { organization, property, member, threadId } = await createMemberChat();
  await createMessage(server, threadId, member, { text: TEXT });
  const contact = await addManager(server, organization.id);
  await renderApp(contact, { path: "messages" });

  await setContact(property.id, contact);

  await pressControl(/^Maya Chen, /);
  await expectText(/^Sam Rivera took over this chat/);
  await expectText(TEXT);
});

it("11. Chat routing: when the contact is removed, the member writes to the remaining manager", async () => {
  const { organization, member, manager } = await createMemberChat();
  const colleague = await addManager(server, organization.id);
  await renderApp(member, { path: "messages" });
  await expectText("Dana Whitfield");

  await server.call(colleague, "removeMembership", { orgId: organization.id, userId: manager.id });

  await expectText("Sam Rivera");
});
