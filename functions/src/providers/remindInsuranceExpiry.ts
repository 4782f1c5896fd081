import type { ProviderProfile } from "@commonkeep/domain/providers/documents";
import {
  countInsuredDaysLeft,
  INSURANCE_WARNING_DAY_COUNT,
} from "@commonkeep/domain/providers/readiness";
import { DateTime } from "luxon";
import { getCollection, getReference, readDocuments } from "../core/documents";
import { processBacklog } from "../core/processBacklog";
import { runAction } from "../core/runAction";
import type { ScheduledJob, ServerContext } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";

/** One reminder is sent on reaching each number of days left; -1 is the first uninsured day. */
const REMINDER_THRESHOLDS = [-1, 7, INSURANCE_WARNING_DAY_COUNT];
/** How long after the expiry date a missed reminder is still sent. */
const MAX_LATE_DAY_COUNT = 7;
const FIRST_REMINDER_HOUR = 9;

/** Returns the reminder that is due for `profile` and has not been sent, or null. */
function getDueReminder(profile: ProviderProfile, now: Date) {
  const dayCount = countInsuredDaysLeft(profile, now);
  const threshold = REMINDER_THRESHOLDS.find((candidate) => dayCount <= candidate);
  const localHour = DateTime.fromJSDate(now, { zone: profile.timeZone ?? "utc" }).hour;
  const id = `insurance_${profile.insuranceExpiry}_${threshold}`;
  if (threshold === undefined || localHour < FIRST_REMINDER_HOUR) return null;
  if (id === profile.insuranceReminderId) return null;

  const expiryDate = DateTime.fromISO(profile.insuranceExpiry).toFormat("MMMM d", {
    locale: "en-US",
  });
  return dayCount < 0
    ? {
        id,
        title: "Your insurance has expired",
        body: `It ended on ${expiryDate}. Enter your new expiration date to get offers again.`,
      }
    : {
        id,
        title: `Your insurance ends on ${expiryDate}`,
        body: "Once you renew, enter the new expiration date so that offers keep coming.",
      };
}

function sendDueReminder(context: ServerContext, providerId: string): Promise<void> {
  const reference = getReference(context.firestore, "providerProfiles", providerId);
  return runAction(context, async (action) => {
    const [profile] = await readDocuments(action.transaction, reference);
    const reminder = profile && getDueReminder(profile, action.now);
    if (!reminder) return;
    action.transaction.update(reference, { insuranceReminderId: reminder.id });
    queueNotification(action, {
      ...reminder,
      orgId: null,
      kind: "account",
      target: { type: "providerProfile", id: providerId },
      recipientIds: [providerId],
      actorId: null,
    });
  });
}

export const remindInsuranceExpiry: ScheduledJob = {
  intervalMinutes: 60,
  async run(context) {
    const now = context.services.clock.now();
    const formatDateAfter = (days: number) =>
      DateTime.fromJSDate(now, { zone: "utc" }).plus({ days }).toISODate();
    // The extra day covers time zones that are ahead of UTC.
    const query = getCollection(context.firestore, "providerProfiles")
      .where("insuranceExpiry", ">=", formatDateAfter(-MAX_LATE_DAY_COUNT))
      .where("insuranceExpiry", "<=", formatDateAfter(INSURANCE_WARNING_DAY_COUNT + 1))
      .orderBy("insuranceExpiry");
    await processBacklog(query, async (profile) => {
      if (getDueReminder(profile, now)) await sendDueReminder(context, profile.id);
    });
  },
};
