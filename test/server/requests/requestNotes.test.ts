import { getCollection, readQuery } from "@commonkeep/functions/core/documents";
import { expect, it } from "vitest";
import { addManager } from "../../factories/people";
import { expectRefusal } from "../support";
import { arrangeRequest } from "./arrangeRequest";

const TEXT = "Third leak this year.";

async function arrangeNote() {
  const arranged = await arrangeRequest();
  const { server, manager, requestId } = arranged;
  const ids = { requestId, noteId: "note-1" };
  await server.call(manager, "addRequestNote", { ...ids, text: TEXT });
  const notes = getCollection(server.firestore.doc(`requests/${requestId}`), "notes");
  return { ...arranged, ids, listNotes: () => readQuery(notes) };
}

it("stores a manager's note once, with its author", async () => {
  const { server, manager, ids, listNotes } = await arrangeNote();

  await server.call(manager, "addRequestNote", { ...ids, text: TEXT });

  expect(await listNotes()).toMatchObject([{ text: TEXT, authorName: manager.displayName }]);
});

it("leaves no trace of a note on the request, which the resident reads", async () => {
  const { request, readRequest } = await arrangeNote();

  expect(await readRequest()).toEqual(request);
});

it("lets the author delete a note, and repeat that", async () => {
  const { server, manager, ids, listNotes } = await arrangeNote();

  await server.call(manager, "deleteRequestNote", ids);
  await server.call(manager, "deleteRequestNote", ids);

  expect(await listNotes()).toEqual([]);
});

it("does not let another manager delete a note", async () => {
  const { server, organization, ids } = await arrangeNote();
  const secondManager = await addManager(server, organization.id);

  await expectRefusal(server.call(secondManager, "deleteRequestNote", ids), "forbidden");
});
