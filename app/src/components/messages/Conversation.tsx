import type { Job } from "@commonkeep/domain/jobs/documents";
import type { Message } from "@commonkeep/domain/messages/documents";
import { selectionAsync } from "expo-haptics";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChat, type ChatSource } from "../../hooks/messages/useChat";
import type { MessageContent } from "../../hooks/messages/useOutbox";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useSession } from "../../hooks/useSession";
import { Notice } from "../ui/Notice";
import { ChatFooter } from "./ChatFrame";
import { Composer } from "./Composer";
import { describeThread } from "./describeThread";
import { MessageActionsSheet } from "./MessageActionsSheet";
import { MessageList } from "./MessageList";
import { ReportMessageSheet } from "./ReportMessageSheet";

const VISIT_STATUSES: Job["status"][] = ["assigned", "scheduled", "in_progress"];

interface ConversationProps extends ChatSource {
  job?: Job;
  /** Unmounts the messages and the composer, which then read the draft and the outbox again. */
  isSuspended?: boolean;
}

function ActiveConversation({
  job,
  onReport,
  ...source
}: ConversationProps & { onReport(messageId: string): void }) {
  const { t } = useTranslation("messages");
  const { uid } = useSession();
  const { threadId, thread } = source;
  const { query, addMessage, retryMessage, discardMessage } = useChat(source);
  const promptForPush = usePushPrompt();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRow = query.data.find(({ message }) => message.id === selectedId);
  const isResident = !thread || thread.memberId === uid;
  const expectsVisit = job && VISIT_STATUSES.includes(job.status) && !job.cancelledAt;

  const openActions = useCallback((message: Message) => setSelectedId(message.id), []);

  function sendContent(content: MessageContent) {
    addMessage(content);
    void selectionAsync();
    promptForPush();
  }

  const emptyName = isResident ? "member" : "other";
  return (
    <>
      <MessageList
        query={query}
        participantNames={thread?.participantNames ?? {}}
        timeZone={job?.timeZone}
        empty={{
          icon: "chatbubbles-outline",
          title: t(`emptyChat.${emptyName}.title`),
          message: t(`emptyChat.${emptyName}.message`, {
            name: thread ? describeThread(thread, uid).name : "",
          }),
        }}
        onOpenActions={openActions}
        onRetry={retryMessage}
      />
      <ChatFooter>
        {thread?.isClosed ? (
          <Notice tone="neutral" icon="lock-closed" title={t(`closed.${thread.kind}`)} />
        ) : (
          <Composer
            threadId={threadId}
            detectsHazards={isResident}
            showsQuickReplies={expectsVisit === true && job?.providerId === uid}
            onSend={sendContent}
          />
        )}
      </ChatFooter>
      {selectedRow ? (
        <MessageActionsSheet
          row={selectedRow}
          thread={thread}
          onReport={() => onReport(selectedRow.message.id)}
          onDiscard={() => discardMessage(selectedRow.message.id)}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </>
  );
}

/** The messages and the composer of one thread, inside a `ChatFrame`. Give it the thread's id as its `key`. */
export function Conversation({ isSuspended, ...props }: ConversationProps) {
  const [reportedId, setReportedId] = useState<string | null>(null);
  return (
    <>
      {isSuspended ? null : <ActiveConversation {...props} onReport={setReportedId} />}
      {reportedId ? (
        <ReportMessageSheet
          threadId={props.threadId}
          messageId={reportedId}
          onClose={() => setReportedId(null)}
        />
      ) : null}
    </>
  );
}
