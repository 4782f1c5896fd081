import type { UserNotification } from "@commonkeep/domain/notifications/documents";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { MAX_HEADER_FONT_SCALE, radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { NotificationIcon } from "./NotificationIcon";

const VISIBLE_DURATION_MS = 4500;

interface NotificationBannerProps {
  notification: UserNotification;
  onOpen(): void;
  onDismiss(): void;
}

/** Dismisses itself, except for an emergency. Give it the notification's id as its `key`. */
export function NotificationBanner({ notification, onOpen, onDismiss }: NotificationBannerProps) {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { kind, title, body } = notification;
  const isEmergency = kind === "emergency";
  const label = t("bannerLabel", { title });
  useAnnouncement(label);

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    void notificationAsync(
      isEmergency ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success,
    );
    if (isEmergency) return undefined;
    const timer = setTimeout(() => dismiss(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isEmergency]);

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[styles.banner, isEmergency && styles.emergency, { top: insets.top + spacing.sm }]}
    >
      <Touchable label={label} accessibilityHint={body} onPress={onOpen} style={styles.content}>
        <NotificationIcon kind={kind} />
        <Column gap="none" fill>
          <Text
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {body}
          </Text>
        </Column>
      </Touchable>
      <IconButton label={t("dismiss")} icon="close" variant="plain" onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  emergency: { borderWidth: 2, borderColor: colors.danger },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
}));
