import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Column } from "../ui/Layout";
import { Screen, useContentBottomPadding } from "../ui/Screen";

/** The space below the composer: the home indicator, and in a tab also the floating tab bar. */
function useFooterInset() {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const inset = useContentBottomPadding() - (isInsideTabs ? spacing.xs : spacing.lg);
  return { isInsideTabs, inset };
}

interface ChatFrameProps {
  header: ReactNode;
  /** Stays above the messages, and yields its space to the keyboard. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** The screen of a chat. It shrinks with the keyboard, so the newest message stays above the composer. */
export function ChatFrame({ header, pinned, children }: ChatFrameProps) {
  const styles = useStyles();
  const { inset } = useFooterInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.md - inset}
      style={styles.frame}
    >
      <Screen header={header} scroll={false}>
        {pinned ? (
          <Column style={isKeyboardVisible ? styles.hidden : styles.pinned}>{pinned}</Column>
        ) : null}
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** The bar at the bottom of a `ChatFrame`. */
export function ChatFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isInsideTabs, inset } = useFooterInset();
  return (
    <Column
      gap="none"
      style={[styles.footer, !isInsideTabs && styles.bar, { paddingBottom: inset }]}
    >
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  pinned: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  hidden: { display: "none" },
  footer: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
