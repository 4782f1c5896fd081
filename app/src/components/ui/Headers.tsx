import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBackHandler } from "../../hooks/useBackHandler";
import { MAX_HEADER_FONT_SCALE, sizes, spacing } from "../../theme/scales";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Round buttons or a chip at the trailing edge. */
  actions?: ReactNode;
}

function HeaderSubtitle({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

/** The large header of a tab, with `subtitle` above the title. */
export function TabHeader({ title, subtitle, actions }: HeaderProps) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column gap="none" fill>
        <HeaderSubtitle text={subtitle} />
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

/**
 * The header of a pushed screen. It has a back button if there is a screen to return to, or an
 * `onBack`, which Android's back button then also calls.
 */
export function StackHeader({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackHandler(useIsFocused() ? onBack : undefined);
  return (
    <Row style={styles.header}>
      {onBack || navigation.canGoBack() ? (
        <IconButton label={t("back")} icon="chevron-back" onPress={onBack ?? navigation.goBack} />
      ) : null}
      <Column gap="none" fill>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        <HeaderSubtitle text={subtitle} />
      </Column>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
