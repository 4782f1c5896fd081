import { use } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { ColorName } from "../../theme/colors";
import { radius, sizes, spacing } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { IsWrappingRowContext, useFillStyle } from "./ActionRow";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "surfaceMuted", foreground: "text" },
  tinted: { background: "primaryTint", foreground: "primary" },
  danger: { background: "dangerSurface", foreground: "onDangerSurface" },
  link: { background: null, foreground: "primary" },
  dangerLink: { background: null, foreground: "danger" },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. A rejection becomes a toast. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  /** Shows the spinner for work that something else started. */
  busy?: boolean;
  /** Takes the remaining width of a `Row` or an `ActionRow`. */
  fill?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
  hint?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  disabled,
  busy,
  fill,
  accessibleName,
  hint,
}: ButtonProps) {
  const { colors } = useTheme();
  const fillStyle = useFillStyle();
  const isInWrappingRow = use(IsWrappingRowContext);
  const { runAction, isPending } = useAsyncAction(onPress);
  const isBusy = isPending || busy === true;
  const { background, foreground: enabledForeground } = VARIANTS[variant];
  const foreground = disabled ? "textSecondary" : enabledForeground;

  return (
    <Touchable
      label={accessibleName ?? label}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void runAction()}
      style={[
        styles.button,
        compact && styles.compact,
        background
          ? { backgroundColor: colors[disabled ? "surfaceMuted" : background] }
          : styles.link,
        (fill || isInWrappingRow) && fillStyle,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon ? <Icon name={icon} size={18} color={foreground} /> : null}
        <Text
          variant={compact || !background ? "bodyStrong" : "subheading"}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    justifyContent: "center",
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.control - 2,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  disabled: { opacity: 0.6 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
