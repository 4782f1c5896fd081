import type { ChatRow } from "@commonkeep/domain/messages/chatRows";
import type { Message } from "@commonkeep/domain/messages/documents";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDay, formatInstant } from "../../i18n/formatters";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { DeliveryLine } from "./DeliveryLine";
import { EventLine } from "./EventLine";
import { MessageBubble } from "./MessageBubble";
import { MessagePhotos } from "./MessagePhotos";

export interface MessageRowHandlers {
  onOpenActions(message: Message): void;
  /** Given only while the message can be sent again. */
  onRetry?(message: Message): void;
}

interface MessageRowProps extends ChatRow, MessageRowHandlers {
  /** The sender, or the user whom an event is about. */
  authorName: string | undefined;
  /** True where more than two people have taken part. */
  showsAuthor: boolean;
  timeZone: string | undefined;
}

function MessageContent({ message, deliveryStatus, endsGroup, ...props }: MessageRowProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const isOwn = deliveryStatus !== null;
  const name = isOwn ? t("you") : (props.authorName ?? "");
  const time = formatInstant(message.createdAt, "time");
  const openActions = () => props.onOpenActions(message);
  const retry = props.onRetry && (() => props.onRetry?.(message));

  return (
    <Column align={isOwn ? "flex-end" : "flex-start"} style={styles.content}>
      {props.showsAuthor && props.startsGroup && !isOwn ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.author}>
          {name}
        </Text>
      ) : null}
      {message.isRemoved ? (
        <Text variant="detail" color="textSecondary" style={styles.removed}>
          {t("removed")}
        </Text>
      ) : null}
      {message.photoKeys.length > 0 ? (
        <MessagePhotos photoKeys={message.photoKeys} senderName={name} onLongPress={openActions} />
      ) : null}
      {message.text ? (
        <MessageBubble
          text={message.text}
          label={`${name}, ${time}: ${message.text}`}
          isOwn={isOwn}
          isFailed={deliveryStatus === "failed"}
          hasTail={endsGroup}
          onPress={retry ?? openActions}
          onLongPress={openActions}
        />
      ) : null}
      {endsGroup ? <DeliveryLine time={time} status={deliveryStatus} onRetry={retry} /> : null}
    </Column>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const styles = useStyles();
  const { message, startsDay, startsGroup, authorName, timeZone } = props;
  return (
    <View style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      {startsDay ? (
        <View style={styles.dayPill}>
          <Text role="heading" variant="caption" color="textSecondary">
            {formatDay(message.createdAt)}
          </Text>
        </View>
      ) : null}
      {message.event ? (
        <EventLine
          event={message.event}
          createdAt={message.createdAt}
          actorName={authorName}
          timeZone={timeZone}
        />
      ) : (
        <MessageContent {...props} />
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  groupStart: { paddingTop: spacing.sm },
  groupContinuation: { paddingTop: 3 },
  content: { gap: 3 },
  author: { paddingHorizontal: spacing.xs },
  removed: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control + 2,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
  },
  dayPill: {
    alignSelf: "center",
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
