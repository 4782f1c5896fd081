import { useTranslation } from "react-i18next";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { LinkedText } from "../ui/LinkedText";
import { Touchable } from "../ui/Touchable";

interface MessageBubbleProps {
  text: string;
  /** The accessible name, with the sender and the time. */
  label: string;
  isOwn: boolean;
  isFailed: boolean;
  /** The last bubble of a group points at its sender's side. */
  hasTail: boolean;
  onPress(): void;
  onLongPress(): void;
}

export function MessageBubble({
  text,
  isOwn,
  isFailed,
  hasTail,
  ...touchableProps
}: MessageBubbleProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      accessibilityHint={t("messageActions")}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        isFailed && styles.failed,
        hasTail && (isOwn ? styles.ownTail : styles.otherTail),
      ]}
    >
      <LinkedText
        text={text}
        color={isOwn ? "onBrandSurface" : "text"}
        linkColor={isOwn ? "onBrandSurface" : "primary"}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    maxWidth: "78%",
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control + 2,
    borderWidth: 1,
  },
  own: { borderColor: colors.brandSurface, backgroundColor: colors.brandSurface },
  other: { borderColor: colors.border, backgroundColor: colors.surface },
  failed: { opacity: 0.72 },
  ownTail: { borderBottomRightRadius: 6 },
  otherTail: { borderBottomLeftRadius: 6 },
}));
