import { useEffect, useId, useLayoutEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, TextInput, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { IsSheetInFrontContext, useIsInFront } from "../../hooks/useIsInFront";
import { removeLayer, setLayer } from "../../stores/overlayStore";
import { useTrackUnsavedEdits } from "../../stores/unsavedEdits";
import { MAX_HEADER_FONT_SCALE, radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { OfflineBanner } from "./OfflineBanner";
import { Text } from "./Text";
import { useDragToDismiss } from "./useDragToDismiss";

/** The space that stays visible above the focused input, for its label. */
const FOCUSED_INPUT_OFFSET = spacing.xxxl;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Asks before a dismissal loses typed text. */
  hasUnsavedEdits?: boolean;
  /** The primary action; it stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling content. The keyboard shortens it, and iOS does not keep the focused input in view. */
function SheetContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(y - FOCUSED_INPUT_OFFSET, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.scroll}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

function SheetFrame({ title, subtitle, onClose, hasUnsavedEdits, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInFront = useIsInFront();
  const { gesture, dragStyle } = useDragToDismiss(dismissSheet);

  async function dismissSheet() {
    if (!hasUnsavedEdits || (await confirmDiscard())) onClose();
  }

  return (
    <>
      {isInFront ? <Backdrop onDismiss={dismissSheet} /> : null}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-Math.max(insets.bottom - spacing.md, 0)}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View entering={SlideInDown.duration(240)} style={styles.shrinking}>
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.sheet,
              { paddingBottom: Math.max(insets.bottom, spacing.md) },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row style={styles.header}>
                  <Column gap="none" fill>
                    <Text
                      role="heading"
                      variant="heading"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    >
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text
                        variant="detail"
                        color="textSecondary"
                        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                      >
                        {subtitle}
                      </Text>
                    ) : null}
                  </Column>
                  <IconButton
                    label={t("close")}
                    icon="close"
                    variant="plain"
                    onPress={() => void dismissSheet()}
                  />
                </Row>
              </View>
            </GestureDetector>
            {footer ? <OfflineBanner mirroredAt={null} /> : null}
            <SheetContent>{children}</SheetContent>
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/**
 * A bottom sheet, open for as long as it is mounted. It is drawn by `OverlayHost`, not in a native
 * modal, because iOS presents only one of those at a time. Its children can use the services, the
 * session and `useNavigation`, but no context of the screen that opened it. While another screen
 * covers that one, the sheet is hidden and keeps its state.
 */
export function Sheet(props: SheetProps) {
  const id = useId();
  const isInFront = useIsInFront();
  const content = (
    <IsSheetInFrontContext value={isInFront}>
      <SheetFrame {...props} />
    </IsSheetInFrontContext>
  );
  useTrackUnsavedEdits(props.hasUnsavedEdits === true);
  useLayoutEffect(() => setLayer({ id, content, isVisible: isInFront }));
  useLayoutEffect(() => () => removeLayer(id), [id]);
  useLayoutEffect(() => Keyboard.dismiss(), [isInFront]);
  return null;
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shrinking: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
