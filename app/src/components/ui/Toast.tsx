import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useEffect } from "react";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOverlayStore, type ToastOptions } from "../../stores/overlayStore";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

/** Drawn by `OverlayHost`; open one with `showToast`. It is at the top, where the keyboard cannot cover it. */
export function Toast({ toast }: { toast: ToastOptions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = toast.tone === "danger";
  useAnnouncement(toast.message);

  useEffect(() => {
    void notificationAsync(
      isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
    );
    const timer = setTimeout(
      () => useOverlayStore.setState({ toast: null }),
      isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, isError]);

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        size={22}
        color={isError ? "danger" : "primary"}
      />
      <Text role="alert" variant="bodyStrong" fill>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: "none",
  },
}));
