import type { Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { spacing } from "../../theme/scales";

/** A row of chips that scrolls horizontally from edge to edge of a padded screen. */
export function ScrollingRow({ style, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
