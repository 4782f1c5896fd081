import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { TONES, type Tone } from "../../theme/colors";
import { radius, spacing } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  info: "information-circle",
  primary: "checkmark-circle",
  warning: "alert-circle",
  danger: "warning",
  diagnosis: "sparkles",
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Controls below the text. */
  children?: ReactNode;
}

/** A tinted message box. One in the `danger` tone is announced. */
export function Notice({ tone, title, message, icon, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === "danger" ? title : undefined);
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Column gap="sm" fill>
        <Column style={styles.texts}>
          <Text
            role={tone === "danger" ? "alert" : undefined}
            variant="bodyStrong"
            color={foreground}
          >
            {title}
          </Text>
          {message ? <Text variant="detail">{message}</Text> : null}
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md + 2, gap: 10, borderRadius: radius.control },
  texts: { gap: 2 },
});
