import type { ReactNode } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getFieldErrorMessage } from "../../i18n/getErrorMessage";
import { radius, sizes, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** A sentence, or a key of the `errors` strings. It replaces `hint`. */
  error?: string;
  fill?: boolean;
  children?: ReactNode;
}

/** The label above a control and the hint or error below it. */
export function FieldFrame({ label, hint, error, fill, children }: FieldFrameProps) {
  const errorMessage = getFieldErrorMessage(error);
  useAnnouncement(errorMessage);
  return (
    <Column fill={fill} style={{ gap: 6 }}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {errorMessage ? (
        <Row gap="xs">
          <Icon name="alert-circle" size={15} color="danger" />
          <Text role="alert" variant="detail" color="danger" fill>
            {errorMessage}
          </Text>
        </Row>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outlined box that text, date and selection fields share. */
export const useFieldStyles = createStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
}));
