import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { DialogOptions } from "../../stores/overlayStore";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Backdrop } from "./Backdrop";
import { Button } from "./Button";
import { IconBox } from "./IconBox";
import { Column } from "./Layout";
import { Text } from "./Text";

/** Drawn by `OverlayHost`; open one with `showDialog`. */
export function Dialog({
  title,
  message,
  icon = "help",
  tone = "primary",
  confirmLabel,
  cancelLabel,
  resolve,
}: DialogOptions & { resolve(isConfirmed: boolean): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useSharedValue(0.92);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    scale.set(withSpring(1, { duration: 220, dampingRatio: 0.7 }));
  }, [scale]);

  return (
    <>
      <Backdrop onDismiss={() => resolve(false)} />
      <View style={styles.container}>
        <Animated.View role="alertdialog" style={[styles.dialog, scaleStyle]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Column gap="sm" align="center">
              <IconBox icon={icon} tone={tone} size={56} round />
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {message ? (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              ) : null}
            </Column>
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={tone === "danger" ? "danger" : "primary"}
                onPress={() => resolve(true)}
              />
              {cancelLabel === null ? null : (
                <Button
                  label={cancelLabel ?? t("cancel")}
                  variant="secondary"
                  onPress={() => resolve(false)}
                />
              )}
            </Column>
          </ScrollView>
        </Animated.View>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xxl,
    pointerEvents: "box-none",
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    maxHeight: "90%",
    borderRadius: radius.tabBar,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
}));
