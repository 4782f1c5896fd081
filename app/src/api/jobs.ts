import { defineDocument, defineQuery } from "./queries";

export function selectJob(jobId: string) {
  return defineDocument("jobs", jobId);
}

/** Jobs that need a visit. Those without a time sort first, because null precedes every timestamp. */
export function selectUpcomingJobs(providerId: string) {
  return defineQuery("jobs", {
    where: [
      ["providerId", "==", providerId],
      ["cancelledAt", "==", null],
    ],
    anyOf: [
      ["status", "in", ["assigned", "scheduled", "in_progress"]],
      ["isRevisitOpen", "==", true],
    ],
    orderBy: [["visitAt", "asc"]],
  });
}

/** Jobs whose work is finished and not invoiced yet, confirmed or not. */
export function selectFinishedJobs(providerId: string) {
  return defineQuery("jobs", {
    where: [
      ["providerId", "==", providerId],
      ["status", "in", ["completed", "confirmed"]],
      ["cancelledAt", "==", null],
      ["voidedAt", "==", null],
    ],
    orderBy: [["updatedAt", "desc"]],
  });
}

/** Jobs for which an invoice can be submitted now. */
export function selectJobsToInvoice(providerId: string) {
  return defineQuery("jobs", {
    where: [
      ["providerId", "==", providerId],
      ["status", "==", "confirmed"],
      ["cancelledAt", "==", null],
      ["voidedAt", "==", null],
    ],
    orderBy: [["updatedAt", "desc"]],
  });
}

export function selectPastJobs(providerId: string) {
  return defineQuery("jobs", {
    where: [["providerId", "==", providerId]],
    anyOf: [
      ["status", "in", ["invoiced", "paid"]],
      ["termination.type", "in", ["cancelled", "voided"]],
    ],
    orderBy: [["updatedAt", "desc"]],
  });
}
