import { getMemberThreadId, type Thread } from "@commonkeep/domain/messages/documents";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { selectThreads } from "../../api/messages";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useCommunity } from "../../hooks/useSession";
import { MAX_HEADER_FONT_SCALE, spacing } from "../../theme/scales";
import { NotificationBell } from "../notifications/NotificationBell";
import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { TabHeader } from "../ui/Headers";
import { Column } from "../ui/Layout";
import { QueryFallback } from "../ui/QueryView";
import { Text } from "../ui/Text";
import { ChatFrame } from "./ChatFrame";
import { Conversation } from "./Conversation";
import { describeThread } from "./describeThread";

function ContactCard({ thread }: { thread: Thread }) {
  const { t } = useTranslation("messages");
  const { name } = describeThread(thread, useCommunity().uid);
  return (
    <Card style={styles.contact}>
      <Avatar name={name} />
      <Column gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {name}
        </Text>
        <Text
          variant="detail"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t("maintenanceContact")}
        </Text>
      </Column>
    </Card>
  );
}

/** The Messages tab of a member, who has one thread and so writes here directly. The first message creates it. */
export function MemberChat() {
  const { t } = useTranslation("messages");
  const { uid, orgId, organization } = useCommunity();
  const getOrCreateThread = useOperation("getOrCreateThread");
  const isFocused = useIsFocused();
  // The rules deny a read of a thread that does not exist, but a query may be empty.
  const threads = useLiveQuery(selectThreads(uid, orgId));
  const threadId = getMemberThreadId(orgId, uid);
  const thread = threads.data.find(({ id }) => id === threadId);

  return (
    <ChatFrame
      header={
        <TabHeader title={t("title")} subtitle={organization.name} actions={<NotificationBell />} />
      }
      pinned={thread ? <ContactCard thread={thread} /> : null}
    >
      {threads.status === "ready" ? null : (
        <Column style={styles.fallback}>
          <QueryFallback query={threads} skeleton="chat" />
        </Column>
      )}
      {/* The Chat screen can show the same thread; resuming here picks up its draft and outbox. */}
      {threads.status === "ready" ? (
        <Conversation
          threadId={threadId}
          thread={thread}
          isSuspended={!isFocused}
          createThread={() => getOrCreateThread({ orgId })}
        />
      ) : null}
    </ChatFrame>
  );
}

const styles = StyleSheet.create({
  contact: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  fallback: { paddingHorizontal: spacing.lg },
});
