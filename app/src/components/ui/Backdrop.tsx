import { Keyboard, Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useTheme } from "../../theme/useTheme";

/** Dims the screen behind a sheet or dialog. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss(): void }) {
  const { colors } = useTheme();
  useBackHandler(onDismiss);

  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }]}
    >
      <Pressable
        aria-hidden
        style={StyleSheet.absoluteFill}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss())}
      />
    </Animated.View>
  );
}
