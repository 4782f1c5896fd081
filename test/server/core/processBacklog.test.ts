import { getCollection } from "@commonkeep/functions/core/documents";
import { processBacklog } from "@commonkeep/functions/core/processBacklog";
import { expect, it } from "vitest";
import { createTestServer } from "../support";

const RECORD_IDS = ["a", "b", "c", "d", "e"];
const CONCURRENCY = 2;

async function createBacklog() {
  const { firestore } = createTestServer();
  await Promise.all(RECORD_IDS.map((id) => firestore.doc(`invoiceCounters/${id}`).set({})));
  return getCollection(firestore, "invoiceCounters");
}

it("reaches every page while records leave the query", async () => {
  const query = await createBacklog();

  await processBacklog(
    query,
    async ({ id }) => {
      await query.doc(id).delete();
    },
    CONCURRENCY,
  );

  expect((await query.get()).size).toBe(0);
});

it("processes the records after a failing one, and then rejects", async () => {
  const query = await createBacklog();
  const processedIds: string[] = [];
  async function processRecord({ id }: { id: string }) {
    if (id === "a") throw new Error("Record a is malformed");
    processedIds.push(id);
  }

  await expect(processBacklog(query, processRecord, CONCURRENCY)).rejects.toThrow("1 record");

  expect(processedIds).toEqual(["b", "c", "d", "e"]);
});
