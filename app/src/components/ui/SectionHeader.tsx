import { StyleSheet } from "react-native";
import { spacing } from "../../theme/scales";
import { Button } from "./Button";
import { Row } from "./Layout";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; accessibleName?: string; onPress(): unknown };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row style={action ? styles.withAction : styles.withoutAction}>
      <Text role="heading" variant="subheading" fill>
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
  withoutAction: { marginTop: spacing.sm },
  withAction: { marginTop: -3, marginBottom: -11 },
});
