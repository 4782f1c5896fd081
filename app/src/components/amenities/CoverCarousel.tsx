import { useCallback, useEffect, useRef } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { radius, spacing } from "../../theme/scales";
import { PressableCard } from "../ui/Card";
import { Text } from "../ui/Text";
import { AmenityCover, type Cover } from "./AmenityCover";

const TILE_WIDTH = 106;
const MAX_TILE_SCALE = 1.5;

interface CoverCarouselProps<Id extends string> {
  label: string;
  options: readonly (Cover & { id: Id; name: string })[];
  selectedId: Id | undefined;
  onSelect(id: Id): void;
  onEndReached?(): void;
}

/** A single choice among pictures, scrolling from edge to edge of the screen. */
export function CoverCarousel<Id extends string>({
  label,
  options,
  selectedId,
  onSelect,
  onEndReached,
}: CoverCarouselProps<Id>) {
  const width = TILE_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_TILE_SCALE);
  const listRef = useRef<FlatList>(null);
  // The tile before the selected one stays in view.
  const firstVisibleIndex = Math.max(options.findIndex(({ id }) => id === selectedId) - 1, 0);
  const offset = firstVisibleIndex * (width + spacing.sm);
  const scrollToSelection = useCallback(
    () => listRef.current?.scrollToOffset({ offset }),
    [offset],
  );
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <FlatList
      ref={listRef}
      onLayout={scrollToSelection}
      horizontal
      role="radiogroup"
      aria-label={label}
      data={options}
      extraData={selectedId}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <PressableCard
          role="radio"
          label={item.name}
          aria-checked={item.id === selectedId}
          variant={item.id === selectedId ? "selected" : "surface"}
          gap="xs"
          onPress={() => onSelect(item.id)}
          style={[styles.tile, { width }]}
        >
          <AmenityCover cover={item} />
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
        </PressableCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { flexGrow: 1, padding: 6, borderRadius: radius.control + 2 },
  name: { padding: spacing.xs },
});
