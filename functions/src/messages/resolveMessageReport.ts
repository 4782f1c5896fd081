import type { MessageReport } from "@commonkeep/domain/messages/documents";
import type { ParsedInput } from "@commonkeep/domain/operations";
import { requirePlatformAdmin } from "../core/authorization";
import { getReference, readDocuments, readRequiredDocument } from "../core/documents";
import { requireStatus } from "../core/refusals";
import { runAction, type Action } from "../core/runAction";
import type { OperationContext } from "../core/types";
import { getMessageCollection, getMessageNotificationId } from "./references";

/** Erases the reported message, and its copies in the thread's preview and in notifications. */
async function eraseMessage(
  { firestore, transaction }: Action,
  { threadId, messageId }: MessageReport,
): Promise<void> {
  const threadReference = getReference(firestore, "threads", threadId);
  const messageReference = getMessageCollection(firestore, threadId).doc(messageId);
  const [thread, message] = await readDocuments(transaction, threadReference, messageReference);
  // Deleting an account deletes its messages and their copies.
  if (!thread || !message) return;
  transaction.update(messageReference, { text: "", photoKeys: [], isRemoved: true });
  if (thread.lastMessage?.id === messageId) {
    const lastMessage = { ...thread.lastMessage, text: "", photoCount: 0 };
    transaction.update(threadReference, { lastMessage });
  }
  const notificationId = getMessageNotificationId(threadId, messageId);
  for (const userId of Object.keys(thread.participantNames)) {
    const userReference = getReference(firestore, "users", userId);
    transaction.delete(getReference(userReference, "notifications", notificationId));
  }
}

export async function resolveMessageReport(
  { reportId, removeMessage }: ParsedInput<"resolveMessageReport">,
  context: OperationContext,
): Promise<void> {
  requirePlatformAdmin(context);
  const status = removeMessage ? "removed" : "dismissed";
  await runAction(context, async (action) => {
    const reference = getReference(action.firestore, "messageReports", reportId);
    const report = await readRequiredDocument(action.transaction, reference);
    if (report.status === status) return;
    requireStatus(report, ["open"]);
    if (removeMessage) await eraseMessage(action, report);
    action.transaction.update(reference, { status, resolvedAt: action.now });
  });
}
