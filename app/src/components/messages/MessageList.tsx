import type { ChatRow } from "@commonkeep/domain/messages/chatRows";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import type { LiveQuery } from "../../hooks/useLiveQuery";
import { useIsOffline } from "../../stores/sessionStore";
import { spacing } from "../../theme/scales";
import { Button } from "../ui/Button";
import type { EmptyStateProps } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Divider } from "../ui/Layout";
import { QueryFallback, useMirrorAge } from "../ui/QueryView";
import { MessageRow, type MessageRowHandlers } from "./MessageRow";

const INITIAL_ROW_COUNT = 20;
const JUMP_BUTTON_OFFSET = 240;
/** A new message scrolls into view only for a reader who is near the newest; others keep their position. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps extends Required<MessageRowHandlers> {
  query: LiveQuery<ChatRow>;
  participantNames: Record<string, string>;
  timeZone: string | undefined;
  empty: EmptyStateProps;
}

/** The list is inverted: offset 0 is the newest message, so an older page extends the far end and moves nothing. */
export function MessageList({
  query,
  participantNames,
  empty,
  onRetry,
  ...rowProps
}: MessageListProps) {
  const { t } = useTranslation("messages");
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const isOffline = useIsOffline();
  const canLoadMore = !isOffline && query.hasMore;
  const showsAuthor = Object.keys(participantNames).length > 2;
  useMirrorAge(query);

  const [newestRow] = query.data;
  const sendingId = newestRow?.deliveryStatus === "sending" ? newestRow.message.id : undefined;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  if (!newestRow) {
    return (
      <ScrollView style={styles.fill} contentContainerStyle={styles.fallback}>
        <QueryFallback query={query} empty={empty} skeleton="chat" compact />
      </ScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      <Divider />
      <FlatList
        ref={listRef}
        inverted
        data={query.data}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            {...rowProps}
            authorName={participantNames[item.message.actorId ?? item.message.senderId]}
            showsAuthor={showsAuthor}
            onRetry={item.deliveryStatus === "failed" && !isOffline ? onRetry : undefined}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)
        }
        onEndReached={canLoadMore ? query.loadMore : undefined}
        onEndReachedThreshold={0.2}
        ListFooterComponent={
          canLoadMore ? (
            <Button label={t("loadEarlier")} variant="link" onPress={query.loadMore} />
          ) : null
        }
      />
      {isScrolledBack ? (
        <View style={styles.jumpButton}>
          <IconButton
            label={t("jumpToLatest")}
            icon="chevron-down"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fallback: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  jumpButton: { position: "absolute", right: spacing.lg, bottom: spacing.md },
});
