import type { ParsedInput } from "@commonkeep/domain/operations";
import { createHash } from "node:crypto";
import { getMembershipReference, requireMembership } from "../core/authorization";
import { getReference, readDocuments } from "../core/documents";
import { createRefusal, requireDocument } from "../core/refusals";
import { runAction } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { getMessageCollection } from "./references";

/** Copies a message to the platform admin's console. A participant reports a message at most once. */
export function reportMessage(
  { threadId, messageId, reason }: ParsedInput<"reportMessage">,
  context: OperationContext,
) {
  const { uid } = context;
  const reportId = createHash("sha256").update(`${threadId}/${messageId}/${uid}`).digest("hex");
  return runAction(context, async ({ firestore, transaction, now }) => {
    const reference = getReference(firestore, "messageReports", reportId);
    const [thread, storedMessage, existingReport] = await readDocuments(
      transaction,
      getReference(firestore, "threads", threadId),
      getMessageCollection(firestore, threadId).doc(messageId),
      reference,
    );
    if (!thread?.participantIds.includes(uid))
      throw createRefusal("forbidden", `The caller is not a participant of thread ${threadId}`);
    if (uid !== thread.providerId) {
      const membershipReference = getMembershipReference(firestore, thread.orgId, uid);
      requireMembership((await transaction.get(membershipReference)).data());
    }
    if (existingReport) return { reportId };
    const message = requireDocument(storedMessage, `message ${messageId}`);
    if (message.event || message.isRemoved || message.senderId === uid)
      throw createRefusal("invalid_input", `Message ${messageId} is not another user's content`);

    transaction.create(reference, {
      id: reportId,
      orgId: thread.orgId,
      orgName: thread.orgName,
      threadId,
      messageId,
      text: message.text,
      photoKeys: message.photoKeys,
      sentAt: message.createdAt,
      senderId: message.senderId,
      senderName: thread.participantNames[message.senderId] ?? "",
      reporterId: uid,
      reporterName: thread.participantNames[uid] ?? "",
      reason,
      status: "open",
      createdAt: now,
      resolvedAt: null,
    });
    return { reportId };
  });
}
