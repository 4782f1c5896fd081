import { StyleSheet, useWindowDimensions } from "react-native";
import type { Tone } from "../../theme/colors";
import { spacing } from "../../theme/scales";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconBox } from "./IconBox";
import { Column } from "./Layout";
import { SubmitButton } from "./SubmitButton";
import { Text } from "./Text";

/** Below this window height, relative to the text size, the full-size layout would push the action under the tab bar. */
const MIN_FULL_SIZE_HEIGHT = 700;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; requiresNetwork?: boolean; onPress(): unknown };
  /** For one section of a screen. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  action,
  compact,
}: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  const isDense = compact || isShortWindow;
  const ActionButton = action?.requiresNetwork ? SubmitButton : Button;
  return (
    <Column
      gap={isDense ? "md" : "lg"}
      align="center"
      style={isDense ? styles.compact : styles.full}
    >
      <IconBox icon={icon} tone={tone} size={isDense ? 56 : 96} round />
      <Column gap="xs" align="center" style={styles.texts}>
        <Text role="heading" variant={compact ? "subheading" : "heading"} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action ? (
        <Column style={styles.action}>
          <ActionButton compact label={action.label} onPress={action.onPress} />
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { paddingTop: spacing.xxxl * 2, paddingBottom: spacing.xxl, paddingHorizontal: spacing.lg },
  compact: { padding: spacing.lg },
  action: { minWidth: 200 },
  texts: { maxWidth: 320 },
});
