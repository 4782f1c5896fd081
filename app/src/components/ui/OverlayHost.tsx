import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useOverlayStore } from "../../stores/overlayStore";
import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

/** Draws sheets, then the first queued dialog, then the toast above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const { layers, dialogs, toast } = useOverlayStore();
  const dialog = dialogs[0];
  return (
    <>
      <View
        aria-hidden={layers.length > 0 || dialog !== undefined}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map(({ id, content }, index) => (
        <View
          key={id}
          aria-hidden={index < layers.length - 1 || dialog !== undefined}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {dialog ? (
        <View key={dialog.title} style={StyleSheet.absoluteFill}>
          <Dialog {...dialog} />
        </View>
      ) : null}
      {toast ? <Toast toast={toast} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
