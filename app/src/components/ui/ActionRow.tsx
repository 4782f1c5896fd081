import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Row } from "./Layout";

/** A row of equally high buttons or tiles. With large text they wrap, so that no label breaks inside a word. */
export function ActionRow(props: Omit<ComponentProps<typeof Row>, "align" | "wrap">) {
  return <Row {...props} align="stretch" wrap={useIsTextLarge()} />;
}

/** Returns the style of a control that takes the remaining width of its row. */
export function useFillStyle() {
  return useIsTextLarge() ? styles.contentBasis : styles.zeroBasis;
}

const styles = StyleSheet.create({
  zeroBasis: { flex: 1 },
  contentBasis: { flexGrow: 1, flexShrink: 1 },
});
