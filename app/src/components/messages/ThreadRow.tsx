import type { Thread } from "@commonkeep/domain/messages/documents";
import { useNavigation } from "@react-navigation/native";
import { DateTime } from "luxon";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUnsentState } from "../../hooks/messages/useUnsentState";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useSession } from "../../hooks/useSession";
import { formatInstant } from "../../i18n/formatters";
import { i18n } from "../../i18n/i18n";
import { spacing } from "../../theme/scales";
import { Avatar } from "../ui/Avatar";
import { CountBadge } from "../ui/CountBadge";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { describeThread } from "./describeThread";

/** "2:14 PM" today, "Yesterday", "Mon" within a week, "Jan 8" this year, and then the full date. */
function formatActivityTime(instant: Date): string {
  const today = DateTime.now().startOf("day");
  if (instant >= today.toJSDate()) return formatInstant(instant, "time");
  if (instant >= today.minus({ days: 1 }).toJSDate()) return i18n.t("time.yesterday");
  if (instant >= today.minus({ days: 6 }).toJSDate()) return formatInstant(instant, "weekday");
  return formatInstant(instant, instant.getFullYear() === today.year ? "monthDay" : "full");
}

/** The latest activity, except that an unread message stays in view. */
function formatPreview({ lastMessage, lastJobEvent, unreadBy }: Thread, uid: string): string {
  const isEventNewer =
    lastJobEvent && (!lastMessage || lastJobEvent.createdAt > lastMessage.createdAt);
  if (isEventNewer && !unreadBy[uid]) return i18n.t(`messages:events.${lastJobEvent.type}`);
  if (!lastMessage) return i18n.t("messages:preview.none");
  const { senderId, photoCount } = lastMessage;
  if (!lastMessage.text && photoCount === 0) return i18n.t("messages:removed");
  const text = lastMessage.text || i18n.t("messages:preview.photo", { count: photoCount });
  return senderId === uid ? `${i18n.t("messages:you")}: ${text}` : text;
}

export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const { uid } = useSession();
  const isTextLarge = useIsTextLarge();
  const { name, topic } = describeThread(thread, uid);
  const unreadCount = thread.unreadCounts[uid] ?? 0;
  const isUnread = unreadCount > 0;
  const unsentState = useUnsentState(thread);
  const preview = formatPreview(thread, uid);
  const unsentText = unsentState && t(`preview.${unsentState}`);
  const time = formatActivityTime(thread.updatedAt);
  const unreadText = isUnread && t("unreadCount", { count: unreadCount });

  return (
    <Touchable
      label={[name, topic, unreadText, unsentText, preview, time].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Chat", { threadId: thread.id })}
      style={styles.row}
    >
      {isTextLarge ? null : <Avatar name={name} />}
      <Column fill style={styles.texts}>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} fill>
            {name}
          </Text>
          <Text variant="caption" color={isUnread ? "primary" : "textSecondary"}>
            {time}
          </Text>
        </Row>
        <Text variant="caption" color={thread.jobId ? "text" : "textSecondary"} numberOfLines={1}>
          {topic}
        </Text>
        <Row gap="sm">
          {unsentText ? (
            <Text variant="label" color={unsentState === "failed" ? "danger" : "warning"}>
              {unsentText}
            </Text>
          ) : null}
          <Text
            variant={isUnread ? "label" : "detail"}
            color={isUnread ? "text" : "textSecondary"}
            numberOfLines={1}
            fill
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} tone="primary" />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  texts: { gap: 2 },
});
