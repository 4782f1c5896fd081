import { detectHazards } from "@commonkeep/domain/diagnosis/detectHazards";
import type { Message, Thread } from "@commonkeep/domain/messages/documents";
import { buildMessagePreview } from "@commonkeep/domain/messages/messagePreview";
import { getMembershipReference } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { runAction } from "../core/runAction";
import type { ServerContext } from "../core/types";
import { queueNotification } from "../notifications/queueNotification";
import { getMessageNotificationId, getReadMarkerReference } from "./references";

function describeMessage(thread: Thread, message: Message) {
  const { text, photoCount } = buildMessagePreview(message);
  const senderName = thread.participantNames[message.senderId];
  const body = text || (photoCount === 1 ? "Sent a photo" : `Sent ${photoCount} photos`);
  // A resident's report of a hazard must reach a manager who has muted messages.
  if (message.senderId === thread.memberId && detectHazards(message.text).length > 0)
    return { kind: "emergency" as const, title: `Possible emergency · ${senderName}`, body };
  const title = [senderName, thread.jobTitle].filter(Boolean).join(" · ");
  return { kind: "messages" as const, title, body };
}

function notifyParticipant(context: ServerContext, thread: Thread, message: Message, uid: string) {
  const id = getMessageNotificationId(thread.id, message.id);
  return runAction(context, async (action) => {
    const { firestore, transaction } = action;
    const [notification, marker, membership] = await readDocuments(
      transaction,
      getReference(getReference(firestore, "users", uid), "notifications", id),
      getReadMarkerReference(firestore, thread.id, uid),
      getMembershipReference(firestore, thread.orgId, uid),
    );
    // `participantIds` follows a removal only once its trigger has run.
    const hasAccess = uid === thread.providerId || membership !== undefined;
    const hasRead = marker !== undefined && marker.readAt > message.createdAt;
    if (notification || !hasAccess || hasRead) return;
    // With the message's own time, a read marker covers the notification exactly when it covers the message.
    queueNotification(
      { ...action, now: message.createdAt },
      {
        ...describeMessage(thread, message),
        id,
        orgId: thread.orgId,
        target: { type: "thread", id: thread.id },
        recipientIds: [uid],
        actorId: message.senderId,
      },
    );
  });
}

/** Notifies each other participant who has not read `message` yet, once. */
export async function notifyParticipants(context: ServerContext, thread: Thread, message: Message) {
  const recipientIds = thread.participantIds.filter((uid) => uid !== message.senderId);
  await Promise.all(recipientIds.map((uid) => notifyParticipant(context, thread, message, uid)));
}
