import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { radius } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Row } from "./Layout";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: state the value in text beside it. */
export function ProgressBar({
  fraction,
  color = "primary",
  trackColor = "surfaceMuted",
}: ProgressBarProps) {
  const { colors } = useTheme();
  const width = `${Math.min(1, Math.max(0, fraction)) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface StepProgressProps {
  completedCount: number;
  stepCount: number;
  /** For use on a brand card. */
  onBrand?: boolean;
}

/** One segment per step. Decorative, like `ProgressBar`. */
export function StepProgress({ completedCount, stepCount, onBrand }: StepProgressProps) {
  const { colors } = useTheme();
  const [completedColor, trackColor] = onBrand
    ? [colors.brandAccent, colors.brandTrack]
    : [colors.primary, colors.border];
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? completedColor : trackColor },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});
