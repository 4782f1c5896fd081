import type { Query } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { readPages } from "./documents";

/**
 * Runs `processRecord` on every result of `query`, `concurrency` records at a time. A record that
 * fails is logged and does not stop the others. Rejects at the end if any failed, so that a trigger
 * is retried and a scheduled run is reported as failed.
 */
export async function processBacklog<Data extends { id: string }>(
  query: Query<Data>,
  processRecord: (record: Data) => Promise<void>,
  concurrency = 50,
): Promise<void> {
  let failureCount = 0;
  async function processOrLog(record: Data): Promise<void> {
    try {
      await processRecord(record);
    } catch (error) {
      failureCount += 1;
      logger.error("Processing a record failed", { recordId: record.id, cause: String(error) });
    }
  }

  for await (const records of readPages(query, concurrency)) {
    await Promise.all(records.map(processOrLog));
  }
  if (failureCount > 0) throw new Error(`Processing failed for ${failureCount} record(s)`);
}
