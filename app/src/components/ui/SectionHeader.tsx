import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { spacing } from "../../theme/scales";
import { useFillStyle } from "./ActionRow";
import { Button } from "./Button";
import { Row } from "./Layout";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; accessibleName?: string; onPress(): unknown };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  const isTextLarge = useIsTextLarge();
  const fillStyle = useFillStyle();
  return (
    <Row wrap={isTextLarge} style={[styles.row, action && !isTextLarge && styles.withAction]}>
      <Text role="heading" variant="subheading" style={fillStyle}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action ? <Button variant="link" {...action} /> : null}
    </Row>
  );
}

// The action's touch target is taller than the title; the margins keep both variants equally high.
const styles = StyleSheet.create({
  row: { marginTop: spacing.sm, rowGap: 0 },
  withAction: { marginTop: -3, marginBottom: -11 },
});
