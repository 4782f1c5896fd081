import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ColorName } from "../../theme/colors";
import { sizes, spacing } from "../../theme/scales";
import { createStyles, useTheme } from "../../theme/useTheme";
import { OfflineBanner, ReportMirroredAtContext } from "./OfflineBanner";

/** Returns the space that scrolling content must leave for the home indicator and the floating tab bar. */
export function useContentBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return Math.max(bottom, spacing.md) + spacing.lg + (isInsideTabs ? sizes.tabBar : 0);
}

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** The primary action of a pushed screen. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a `QueryList`; that content gets no padding. */
  scroll?: boolean;
  background?: ColorName;
  /** The space that stays visible between the focused field and the keyboard or the footer. */
  keyboardClearance?: number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner, keyboard-aware content and footer. */
export function Screen({
  header,
  footer,
  scroll = true,
  background = "background",
  keyboardClearance = spacing.xxl,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useContentBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const [mirroredAt, setMirroredAt] = useState<Date | null>(null);

  return (
    <ReportMirroredAtContext value={setMirroredAt}>
      <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
        {header}
        <OfflineBanner mirroredAt={mirroredAt} />
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + keyboardClearance}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.lg : bottomPadding },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ReportMirroredAtContext>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
