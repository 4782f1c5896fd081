import * as logger from "firebase-functions/logger";
import { getCollection, readPages } from "../core/documents";
import type { ScheduledJob } from "../core/types";
import { syncInspections } from "./syncInspections";

/** Starts the next round of each property whose interval has passed. A property that fails is retried by the next run. */
export const startInspectionRounds: ScheduledJob = {
  intervalMinutes: 60,
  async run(context) {
    const query = getCollection(context.firestore, "inspectionSchedules")
      .where("nextRoundAt", "<=", context.services.clock.now())
      .orderBy("nextRoundAt");
    for await (const schedules of readPages(query)) {
      for (const { id: propertyId } of schedules) {
        await syncInspections(context, propertyId).catch((error: unknown) =>
          logger.error("Starting an inspection round failed", { propertyId, error: String(error) }),
        );
      }
    }
  },
};
