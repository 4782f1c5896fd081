import { createContext, type ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Row } from "./Layout";

/** True inside an `ActionRow` that wraps, where every button fills its line. */
export const IsWrappingRowContext = createContext(false);

/** A row of equally high buttons or tiles. With large text they wrap, so that no label breaks inside a word. */
export function ActionRow(props: Omit<ComponentProps<typeof Row>, "align" | "wrap">) {
  const isTextLarge = useIsTextLarge();
  return (
    <IsWrappingRowContext value={isTextLarge}>
      <Row {...props} align="stretch" wrap={isTextLarge} />
    </IsWrappingRowContext>
  );
}

/** Returns the style of a control that takes the remaining width of its row. */
export function useFillStyle() {
  return useIsTextLarge() ? styles.contentBasis : styles.zeroBasis;
}

const styles = StyleSheet.create({
  zeroBasis: { flex: 1 },
  contentBasis: { flexGrow: 1, flexShrink: 1 },
});
