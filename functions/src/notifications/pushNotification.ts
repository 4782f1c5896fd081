import type { User } from "@commonkeep/domain/accounts/documents";
import { isKindEnabled, type UserNotification } from "@commonkeep/domain/notifications/documents";
import { warn } from "firebase-functions/logger";
import { getMembershipReference } from "../core/authorization";
import { getReference, readDocuments, type Reference } from "../core/documents";
import { isRefusal } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { ServerContext, Trigger } from "../core/types";

/** After this long a failing emergency push is given up; the overdue reminder has taken over. */
const EMERGENCY_RETRY_DURATION_MS = 3_600_000;

interface Delivery {
  user: User;
  notification: UserNotification;
  reference: Reference<"notifications">;
}

async function hasLeftOrganization(
  { firestore }: ServerContext,
  user: User,
  orgId: string | null,
): Promise<boolean> {
  if (!orgId || !user.removals?.[orgId]) return false;
  const [renewedMembership] = await readDocuments(
    firestore,
    getMembershipReference(firestore, orgId, user.id),
  );
  return renewedMembership === undefined;
}

/** Returns false if the push failed in a way that a retry could overcome. */
async function sendPush({ services }: ServerContext, { user, notification }: Delivery) {
  const { id, orgId, kind, title, body, target } = notification;
  try {
    await services.pushSender.send([user.id], title, body, {
      devices: user.pushDevices ?? [],
      isEmergency: kind === "emergency",
      data: {
        notificationId: id,
        userId: user.id,
        orgId: orgId ?? "",
        targetType: target.type,
        targetId: target.id,
      },
    });
    return true;
  } catch (error) {
    if (isRefusal(error, "service_not_configured")) return true;
    warn("Push failed", { userId: user.id, notificationId: id, kind, cause: String(error) });
    return false;
  }
}

/** Records the push before sending it, so that a crash or a failure never leads to a second one. */
async function pushAtMostOnce(context: ServerContext, delivery: Delivery): Promise<void> {
  const isClaimed = await runAction(context, async ({ transaction, now }) => {
    const [notification] = await readDocuments(transaction, delivery.reference);
    if (!notification || notification.pushedAt) return false;
    transaction.update(delivery.reference, { pushedAt: now });
    return true;
  });
  if (isClaimed) await sendPush(context, delivery);
}

/** Records the push after sending it, and throws on a failure, so that the trigger is retried. */
async function pushAtLeastOnce(context: ServerContext, delivery: Delivery): Promise<void> {
  const { notification, reference } = delivery;
  const isSent = await sendPush(context, delivery);
  const now = context.services.clock.now();
  if (isSent) await reference.update({ pushedAt: now });
  else if (now.getTime() - notification.createdAt.getTime() < EMERGENCY_RETRY_DURATION_MS)
    throw new Error(`The push of emergency notification ${notification.id} failed`);
}

/**
 * Pushes a new in-app notification to its recipient's devices, unless its kind is muted. A repair
 * goes on after its resident has left, so a notification for a former member is deleted instead.
 */
export const pushNotification: Trigger = {
  document: "users/{userId}/notifications/{notificationId}",
  eventType: "created",
  async run({ params: { userId, notificationId }, after }, context) {
    if (!userId || !notificationId || !(after as UserNotification).shouldPush) return;
    const userReference = getReference(context.firestore, "users", userId);
    const reference = getReference(userReference, "notifications", notificationId);
    const [user, notification] = await readDocuments(context.firestore, userReference, reference);
    if (!notification) return;
    if (!user || (await hasLeftOrganization(context, user, notification.orgId))) {
      await reference.delete();
      return;
    }
    if (notification.pushedAt || !isKindEnabled(user, notification.kind)) return;
    const push = notification.kind === "emergency" ? pushAtLeastOnce : pushAtMostOnce;
    await push(context, { user, notification, reference });
  },
};
