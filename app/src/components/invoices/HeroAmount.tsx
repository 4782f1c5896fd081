import { spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface HeroAmountProps {
  label: string;
  amount: string;
}

/** The headline figure of a brand card. */
export function HeroAmount({ label, amount }: HeroAmountProps) {
  return (
    <Column gap="none">
      <Text variant="caption" color="onBrandSurfaceSecondary">
        {label}
      </Text>
      <Text variant="display" color="onBrandSurface" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
    </Column>
  );
}

/** A second figure at the foot of a brand card. */
export function HeroFootnote({ label, amount }: HeroAmountProps) {
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" gap="xs" style={styles.footnote}>
      <Text variant="detail" color="onBrandSurfaceSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" color="onBrandSurface">
        {amount}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  footnote: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.brandTrack },
}));
