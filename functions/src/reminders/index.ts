import type { AreaFunctions } from "../core/types";
import { remindOverdueSteps } from "./remindOverdueSteps";

export const reminderFunctions = {
  operations: {},
  triggers: {},
  scheduledJobs: { remindOverdueSteps: { intervalMinutes: 5, run: remindOverdueSteps } },
} satisfies AreaFunctions<never>;
