import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Modal from "react-native-modal";
import Animated from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useViewerGestures } from "../../hooks/photos/useViewerGestures";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsInFront } from "../../hooks/useIsInFront";
import { radius, sizes, spacing } from "../../theme/scales";
import { createStyles, useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Photo } from "./Photo";

interface ViewerButtonProps {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress(): void;
}

function ViewerButton({ icon, ...props }: ViewerButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.control, props.disabled && styles.disabled]}>
      <Icon name={icon} size={24} color="onViewer" />
    </Touchable>
  );
}

function ViewerPhoto({ photoKey }: { photoKey: string }) {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Photo
      photoKey={photoKey}
      size="full"
      contentFit="contain"
      style={styles.background}
      loadingContent={<ActivityIndicator color={colors.onViewer} />}
      errorContent={<Text color="onViewer">{t("viewer.unavailable")}</Text>}
    />
  );
}

interface PhotoViewerProps {
  photoKeys: readonly string[];
  initialIndex: number;
  onClose(): void;
}

/** The fullscreen viewer, open for as long as it is mounted. */
export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation("photos");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const count = photoKeys.length;
  const { index, turnPage, gesture, pagerStyle, zoomStyle } = useViewerGestures({
    pageCount: count,
    initialIndex,
    width,
    height,
    onClose,
  });
  useAnnouncement(t("photo", { number: index + 1, count }));
  // A native modal would cover the screen that a tapped notification opens.
  if (!useIsInFront()) return null;

  return (
    <Modal
      isVisible
      hasBackdrop={false}
      statusBarTranslucent
      animationIn="fadeIn"
      animationInTiming={160}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root, so it needs one of its own. */}
      <GestureHandlerRootView style={styles.background} onAccessibilityEscape={onClose}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.background}>
            <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
              {photoKeys.map((photoKey, pageIndex) => (
                <Animated.View
                  key={pageIndex}
                  accessible
                  role="img"
                  aria-label={t("photo", { number: pageIndex + 1, count })}
                  aria-hidden={pageIndex !== index}
                  style={[styles.page, { width, left: pageIndex * width }]}
                >
                  {Math.abs(pageIndex - index) <= 1 ? (
                    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                      <ViewerPhoto photoKey={photoKey} />
                    </Animated.View>
                  ) : null}
                </Animated.View>
              ))}
            </Animated.View>
          </View>
        </GestureDetector>

        <Row style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <ViewerButton label={t("viewer.close")} icon="close" onPress={onClose} />
        </Row>
        {count > 1 ? (
          <Row justify="center" style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
            <ViewerButton
              label={t("viewer.previous")}
              icon="chevron-back"
              disabled={index === 0}
              onPress={() => turnPage(-1)}
            />
            <View style={[styles.control, styles.counter]}>
              <Text variant="bodyStrong" color="onViewer">
                {t("position", { number: index + 1, count })}
              </Text>
            </View>
            <ViewerButton
              label={t("viewer.next")}
              icon="chevron-forward"
              disabled={index === count - 1}
              onPress={() => turnPage(1)}
            />
          </Row>
        ) : null}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  modal: { margin: 0 },
  background: { flex: 1, overflow: "hidden", backgroundColor: colors.viewerBackground },
  page: { position: "absolute", top: 0, bottom: 0, overflow: "hidden" },
  bar: { position: "absolute", left: spacing.lg, right: spacing.lg, pointerEvents: "box-none" },
  control: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.brandTrack,
    backgroundColor: colors.viewerBackground,
  },
  counter: { paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.35 },
}));
