import { getCollection } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import type { ScheduledJob } from "../core/types";
import { syncInspections } from "./syncInspections";

/** One property can write hundreds of inspections. */
const MAX_CONCURRENT_PROPERTIES = 5;

/** Starts the next round of each property whose interval has passed. A property that fails is retried by the next run. */
export const startInspectionRounds: ScheduledJob = {
  intervalMinutes: 60,
  async run(context) {
    const query = getCollection(context.firestore, "inspectionSchedules")
      .where("nextRoundAt", "<=", context.services.clock.now())
      .orderBy("nextRoundAt");
    await processBacklog(
      query,
      ({ id }) => syncInspections(context, id),
      MAX_CONCURRENT_PROPERTIES,
    );
  },
};
