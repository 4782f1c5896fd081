import { DIAGNOSIS_TIMEOUT_MS } from "@commonkeep/domain/diagnosis/diagnosisState";
import { getCollection } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import type { ScheduledJob } from "../core/types";
import { processRequest } from "./processRequest";

/** Leaves a running trigger time to reach its own deadline. */
const MIN_AGE_MS = DIAGNOSIS_TIMEOUT_MS + 10_000;
const MAX_CONCURRENT_MODEL_CALLS = 20;

/** Processes the requests whose `diagnoseRequest` trigger never ran or never finished. */
export const processMissedRequests: ScheduledJob = {
  intervalMinutes: 1,
  async run(context) {
    const query = getCollection(context.firestore, "requests")
      .where("status", "==", "submitted")
      .where("createdAt", "<=", new Date(context.services.clock.now().getTime() - MIN_AGE_MS))
      .orderBy("createdAt");
    await processBacklog(
      query,
      (request) => processRequest(context, request),
      MAX_CONCURRENT_MODEL_CALLS,
    );
  },
};
