import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOverlayStore } from "../../stores/overlayStore";
import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

/**
 * Draws sheets, then the first queued dialog, then `banner` and the toast above `children`.
 * Screen readers reach nothing below the top sheet or dialog.
 */
export function OverlayHost({ banner, children }: { banner: ReactNode; children: ReactNode }) {
  const { layers, dialogs, toast } = useOverlayStore();
  const dialog = dialogs[0];
  const topLayer = layers.filter(({ isVisible }) => isVisible).at(-1);
  return (
    <>
      <View
        aria-hidden={topLayer !== undefined || dialog !== undefined}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          aria-hidden={layer !== topLayer || dialog !== undefined}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !layer.isVisible && styles.hidden]}
        >
          {layer.content}
        </View>
      ))}
      {dialog ? (
        <View key={dialog.title} style={StyleSheet.absoluteFill}>
          <Dialog {...dialog} />
        </View>
      ) : null}
      {banner}
      {toast ? <Toast toast={toast} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: "none" } });
