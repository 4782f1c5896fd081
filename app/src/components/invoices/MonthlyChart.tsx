import type { PaymentGroup } from "@commonkeep/domain/invoices/summarizePayments";
import { View } from "react-native";
import { createStyles } from "../../theme/useTheme";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { formatMonth } from "./invoiceFormatters";

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
/** With more months than this, the labels shrink to their initials. */
const MAX_LABELLED_COUNT = 6;

interface MonthlyChartProps {
  months: readonly PaymentGroup[];
  /** The `yyyy-mm` to emphasize. Without it, every month with a payment is. */
  highlightedMonth?: string;
  /** Draws no bars, so that unknown totals do not look like zero. */
  isLoading: boolean;
}

/** Bars for a brand card. Decorative: the totals screen lists the same values as text. */
export function MonthlyChart({ months, highlightedMonth, isLoading }: MonthlyChartProps) {
  const styles = useStyles();
  const maxCents = Math.max(1, ...months.map(({ totalCents }) => totalCents));
  const isDense = months.length > MAX_LABELLED_COUNT;
  return (
    <Row aria-hidden gap={isDense ? "xs" : "sm"} align="flex-end">
      {months.map(({ id: month, totalCents }) => {
        const label = formatMonth(month, "shortMonth");
        const height = Math.max(MIN_BAR_HEIGHT, (totalCents / maxCents) * MAX_BAR_HEIGHT);
        const isHighlighted = highlightedMonth ? month === highlightedMonth : totalCents > 0;
        return (
          <Column key={month} gap="xs" fill>
            <View style={styles.track}>
              {isLoading ? null : (
                <View style={[styles.bar, isHighlighted && styles.highlighted, { height }]} />
              )}
            </View>
            <Text
              variant="tab"
              color="onBrandSurfaceSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {isDense ? label.charAt(0) : label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: MAX_BAR_HEIGHT, justifyContent: "flex-end" },
  bar: { borderRadius: 6, backgroundColor: colors.brandTrack },
  highlighted: { backgroundColor: colors.brandAccent },
}));
