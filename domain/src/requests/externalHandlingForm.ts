import { DateTime } from "luxon";
import { z } from "zod";
import type { MaintenanceRequest } from "./documents";
import { handlerNameSchema } from "./operations";

/** `date` and `time` are wall-clock values at the property; both are empty while no visit is set. */
export const externalHandlingFormSchema = z
  .object({ handlerName: handlerNameSchema, date: z.string(), time: z.string() })
  .refine(({ date, time }) => !date || time, { path: ["time"], message: "visit_time_required" });
type ExternalHandlingForm = z.infer<typeof externalHandlingFormSchema>;

export function getExternalHandlingValues({
  externalHandling,
  timeZone,
}: MaintenanceRequest): ExternalHandlingForm {
  const visitAt = externalHandling?.visitAt;
  const visit = visitAt ? DateTime.fromJSDate(visitAt, { zone: timeZone }) : null;
  return {
    handlerName: externalHandling?.handlerName ?? "",
    date: visit?.toISODate() ?? "",
    time: visit?.toISOTime()?.slice(0, "HH:mm".length) ?? "",
  };
}

/** Returns the visit as an ISO 8601 instant, or null if none is set. */
export function getVisitInstant(
  { date, time }: ExternalHandlingForm,
  timeZone: string | undefined,
): string | null {
  return date ? DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toISO() : null;
}
