import type { Thread } from "@commonkeep/domain/messages/documents";
import { useState } from "react";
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
import { QueryFallback } from "../../components/ui/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useCreateRequestFromChat } from "../../hooks/messages/useCreateRequestFromChat";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useSession } from "../../hooks/useSession";
import { useRouteParams } from "../../navigation/useRouteParams";

function ThreadChat({ thread }: { thread: Thread }) {
  const { t } = useTranslation(["messages", "common"]);
  const { name, affiliation } = describeThread(thread, useSession().uid);
  const { data: job } = useLiveDocument(thread.jobId ? selectJob(thread.jobId) : null);
  const createRequest = useCreateRequestFromChat(thread);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderHeaderAction() {
    if (job) {
      const openMenu = () => setIsMenuOpen(true);
      return (
        <IconButton label={t("common:moreActions")} icon="ellipsis-horizontal" onPress={openMenu} />
      );
    }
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
      {job && isMenuOpen ? <JobChatMenu job={job} onClose={() => setIsMenuOpen(false)} /> : null}
    </ChatFrame>
  );
}

export function ChatScreen() {
  const { t } = useTranslation("messages");
  const { threadId } = useRouteParams<"Chat">();
  const thread = useLiveDocument(selectThread(threadId));
  if (thread.data) return <ThreadChat key={threadId} thread={thread.data} />;
  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <QueryFallback query={thread} />
    </Screen>
  );
}
