import type { AreaRoutes } from "../../navigation/types";
import { JobDetailScreen } from "./JobDetailScreen";

export type JobParams = {
  JobDetail: { jobId: string };
};

export const jobRoutes: AreaRoutes<JobParams> = {
  JobDetail: {
    component: JobDetailScreen,
    accountRoutes: ["manager", "provider"],
    path: "jobs/:jobId",
  },
};
