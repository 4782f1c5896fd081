import { Children, Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import type { ColorName, Tone } from "../../theme/colors";
import { sizes, spacing } from "../../theme/scales";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconBox } from "./IconBox";
import { Column, Divider } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** With `onPress` this must not be a control of its own. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  hideChevron?: boolean;
  disabled?: boolean;
  /** Defaults to the title and the subtitle. */
  accessibleName?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hideChevron,
  disabled,
  accessibleName,
}: ListRowProps) {
  // With large text, a wide `trailing` moves below the title and does not squeeze it.
  const isTextLarge = useIsTextLarge();
  const rowStyle = [styles.row, isTextLarge && styles.wrappingRow];
  const hasChevron = onPress !== undefined && !hideChevron && !(isTextLarge && trailing);
  const content = (
    <>
      {leading ?? (icon ? <IconBox icon={icon} tone={tone} /> : null)}
      <Column gap="none" fill style={isTextLarge && styles.wideTexts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : null}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={accessibleName ?? (subtitle ? `${title}, ${subtitle}` : title)}
      onPress={onPress}
      disabled={disabled}
      style={[rowStyle, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === "object" && "key" in child ? child.key : index}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.md,
  },
  wrappingRow: { flexWrap: "wrap" },
  wideTexts: { minWidth: "50%" },
  group: { gap: 0, paddingVertical: 2 },
  disabled: { opacity: 0.5 },
});
