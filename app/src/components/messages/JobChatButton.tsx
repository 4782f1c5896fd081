import type { Job } from "@commonkeep/domain/jobs/documents";
import { useTranslation } from "react-i18next";
import { useOpenChat } from "../../hooks/messages/useOpenChat";
import { useUnreadMessageCount } from "../../hooks/messages/useUnreadMessageCount";
import { IconButton } from "../ui/IconButton";

/** The round header button that opens a job's thread. */
export function JobChatButton({ job }: { job: Pick<Job, "id" | "threadId"> }) {
  const { t } = useTranslation("messages");
  const openChat = useOpenChat();
  return (
    <IconButton
      label={t("openChat")}
      icon="chatbubble-outline"
      badgeCount={useUnreadMessageCount(job.threadId)}
      onPress={() => openChat({ jobId: job.id })}
    />
  );
}
