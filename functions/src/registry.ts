import type { OperationName } from "@commonkeep/domain/operations";
import { accountFunctions } from "./accounts";
import { amenityFunctions } from "./amenities";
import { communityFunctions } from "./community";
import { diagnosisFunctions } from "./diagnosis";
import { dispatchFunctions } from "./dispatch";
import { inspectionFunctions } from "./inspections";
import { invoiceFunctions } from "./invoices";
import { jobFunctions } from "./jobs";
import { messageFunctions } from "./messages";
import { notificationFunctions } from "./notifications";
import { organizationFunctions } from "./organizations";
import { providerFunctions } from "./providers";
import { reminderFunctions } from "./reminders";
import { requestFunctions } from "./requests";
import type { OperationHandlers, ScheduledJob, Trigger } from "./core/types";

const areas = [
  accountFunctions,
  amenityFunctions,
  communityFunctions,
  diagnosisFunctions,
  dispatchFunctions,
  inspectionFunctions,
  invoiceFunctions,
  jobFunctions,
  messageFunctions,
  notificationFunctions,
  organizationFunctions,
  providerFunctions,
  reminderFunctions,
  requestFunctions,
];

export const operationHandlers: OperationHandlers<OperationName> = {
  ...accountFunctions.operations,
  ...amenityFunctions.operations,
  ...communityFunctions.operations,
  ...diagnosisFunctions.operations,
  ...dispatchFunctions.operations,
  ...inspectionFunctions.operations,
  ...invoiceFunctions.operations,
  ...jobFunctions.operations,
  ...messageFunctions.operations,
  ...notificationFunctions.operations,
  ...organizationFunctions.operations,
  ...providerFunctions.operations,
  ...requestFunctions.operations,
};

export const triggers: Record<string, Trigger> = Object.fromEntries(
  areas.flatMap((area) => Object.entries<Trigger>(area.triggers)),
);

export const scheduledJobs: Record<string, ScheduledJob> = Object.fromEntries(
  areas.flatMap((area) => Object.entries<ScheduledJob>(area.scheduledJobs)),
);
