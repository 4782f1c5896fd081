import { useTranslation } from "react-i18next";
import { Text as NativeText } from "react-native";
import { radius, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { openLink } from "./openLink";
import { splitLinks } from "./splitLinks";

interface MessageBubbleProps {
  text: string;
  /** The accessible name, with the sender and the time. */
  label: string;
  isOwn: boolean;
  /** The last bubble of a group points at its sender's side. */
  hasTail: boolean;
  onPress(): void;
  onLongPress(): void;
}

export function MessageBubble({ text, isOwn, hasTail, ...touchableProps }: MessageBubbleProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      accessibilityHint={t("messageActions")}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        hasTail && (isOwn ? styles.ownTail : styles.otherTail),
      ]}
    >
      <Text color={isOwn ? "onBrandSurface" : "text"}>
        {splitLinks(text).map(({ text: segmentText, url }, index) =>
          url ? (
            <NativeText
              key={index}
              role="link"
              onPress={() => void openLink(url)}
              style={[styles.link, !isOwn && styles.otherLink]}
            >
              {segmentText}
            </NativeText>
          ) : (
            segmentText
          ),
        )}
      </Text>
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
  ownTail: { borderBottomRightRadius: 6 },
  otherTail: { borderBottomLeftRadius: 6 },
  link: { textDecorationLine: "underline" },
  otherLink: { color: colors.primary },
}));
