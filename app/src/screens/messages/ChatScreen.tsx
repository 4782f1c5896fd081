import type { Thread } from "@commonkeep/domain/messages/documents";
import { useTranslation } from "react-i18next";
import { selectJob } from "../../api/jobs";
import { selectThread } from "../../api/messages";
import { ChatFrame } from "../../components/messages/ChatFrame";
import { Conversation } from "../../components/messages/Conversation";
import { describeThread } from "../../components/messages/describeThread";
import { JobChatMenu } from "../../components/messages/JobChatMenu";
import { PinnedJob } from "../../components/messages/PinnedJob";
import { Avatar } from "../../components/ui/Avatar";
import { StackHeader } from "../../components/ui/Headers";
import { IconButton } from "../../components/ui/IconButton";
import { QueryFallbackScreen } from "../../components/ui/QueryFallbackScreen";
import { useCreateRequestFromChat } from "../../hooks/messages/useCreateRequestFromChat";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

function ThreadChat({ thread }: { thread: Thread }) {
  const { t } = useTranslation("messages");
  const { name, affiliation } = describeThread(thread, useSession().uid);
  const { data: job } = useLiveDocument(thread.jobId ? selectJob(thread.jobId) : null);
  const createRequest = useCreateRequestFromChat(thread);

  function renderHeaderAction() {
    if (job) return <JobChatMenu job={job} />;
    if (!createRequest) return <Avatar name={name} />;
    return (
      <IconButton
        label={t("actions.newRequest", { name })}
        icon="construct-outline"
        onPress={() => createRequest()}
      />
    );
  }

  return (
    <ChatFrame
      header={<StackHeader title={name} subtitle={affiliation} actions={renderHeaderAction()} />}
      pinned={job ? <PinnedJob job={job} /> : null}
    >
      <Conversation threadId={thread.id} thread={thread} job={job} />
    </ChatFrame>
  );
}

export function ChatScreen() {
  const { t } = useTranslation("messages");
  const { threadId } = useRouteParams<"Chat">();
  const thread = useLiveDocument(selectThread(threadId));
  if (thread.data) return <ThreadChat key={threadId} thread={thread.data} />;
  return <QueryFallbackScreen title={t("title")} query={thread} skeleton="chat" />;
}
