import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius, spacing } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

const PULSE_DURATION_MS = 700;

function Block({ width = "100%", height }: { width?: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: height > 20 ? radius.control : radius.pill,
        backgroundColor: colors.border,
      }}
    />
  );
}

function RowPlaceholder() {
  return (
    <Card>
      <Row>
        <Block width={56} height={56} />
        <Column gap="sm" fill>
          <Block width="70%" height={14} />
          <Block width="45%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}

function TextPlaceholder() {
  return (
    <Card>
      <Block width="40%" height={14} />
      <Block height={12} />
      <Block width="80%" height={12} />
    </Card>
  );
}

export type SkeletonShape = "list" | "row" | "card" | "detail";

/** A pulsing placeholder in the shape of the content that is loading. */
export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {shape === "list" ? [0, 1, 2, 3].map((index) => <RowPlaceholder key={index} />) : null}
      {shape === "detail" ? <Block height={140} /> : null}
      {shape === "detail" || shape === "card" ? <TextPlaceholder /> : null}
      {shape === "detail" || shape === "row" ? <RowPlaceholder /> : null}
    </Animated.View>
  );
}
