import { useCallback, type ReactElement, type ReactNode } from "react";
import { FlatList, View, type ListRenderItem } from "react-native";
import type { LiveQuery } from "../../hooks/useLiveQuery";
import { useIsOffline } from "../../stores/sessionStore";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import type { EmptyStateProps } from "./EmptyState";
import { Column, Divider } from "./Layout";
import { QueryFallback, useMirrorAge } from "./QueryView";
import { useContentBottomPadding } from "./Screen";
import { ShowMoreButton } from "./ShowMoreButton";
import type { SkeletonShape } from "./Skeleton";

const INITIAL_ROW_COUNT = 12;
const RENDERED_VIEWPORT_COUNT = 7;

interface QueryListProps<Item> {
  /** To show derived rows, pass `{ ...query, data: rows }`. */
  query: LiveQuery<Item>;
  /** Render a memoized row component, so that a change to one item renders only its row. */
  renderItem(item: Item, index: number): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Draws the rows inside one card, with dividers, in place of spaced cards. */
  grouped?: boolean;
  /** The loading shape of a list that is not `grouped`. */
  skeleton?: SkeletonShape;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

/**
 * The paged, virtualized list of a `<Screen scroll={false}>`, with every state of its query.
 * It is a `FlatList` because FlashList 2 can throw "index out of bounds" when its data shrinks.
 */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  grouped,
  skeleton,
}: QueryListProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  const canLoadMore = !useIsOffline() && query.hasMore;
  const lastIndex = query.data.length - 1;
  useMirrorAge(query);

  const renderRow: ListRenderItem<Item> = useCallback(
    ({ item, index }) => (
      <View
        style={
          grouped
            ? [
                styles.groupedRow,
                index === 0 && styles.firstRow,
                index === lastIndex && styles.lastRow,
              ]
            : styles.spacedRow
        }
      >
        {grouped && index > 0 ? <Divider /> : null}
        {renderItem(item, index)}
      </View>
    ),
    [grouped, lastIndex, renderItem, styles],
  );

  return (
    <FlatList
      data={query.data}
      renderItem={renderRow}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_VIEWPORT_COUNT}
      // Android's default of true can detach a field in the header while it has the focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={header ? <Column style={styles.spacedRow}>{header}</Column> : null}
      ListEmptyComponent={
        <QueryFallback
          query={query}
          empty={empty}
          compact={empty.compact}
          skeleton={grouped ? "group" : skeleton}
        />
      }
      // `onEndReached` does not fire again after a page that adds no height, so a button remains.
      ListFooterComponent={canLoadMore ? <ShowMoreButton onPress={query.loadMore} /> : null}
      onEndReached={canLoadMore ? query.loadMore : undefined}
      onEndReachedThreshold={0.5}
    />
  );
}

const useStyles = createStyles((colors) => ({
  spacedRow: { paddingBottom: spacing.md },
  groupedRow: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
