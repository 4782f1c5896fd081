import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius, sizes, spacing } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { Card } from "./Card";
import { Column, Divider, Row } from "./Layout";

const PULSE_DURATION_MS = 700;
const BUBBLE_WIDTHS = ["62%", "48%", "74%", "36%"] as const;

function Block({ width = "100%", height }: { width?: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        flexShrink: 1,
        borderRadius: height > 20 ? radius.control : radius.pill,
        backgroundColor: colors.border,
      }}
    />
  );
}

function RowPlaceholder({ iconSize }: { iconSize: number }) {
  return (
    <Row>
      <Block width={iconSize} height={iconSize} />
      <Column gap="sm" fill>
        <Block width="70%" height={14} />
        <Block width="45%" height={12} />
      </Column>
    </Row>
  );
}

function repeatElement(count: number, renderElement: (index: number) => ReactNode) {
  return Array.from({ length: count }, (_, index) => (
    <Column key={index}>{renderElement(index)}</Column>
  ));
}

const ROW_CARD = (
  <Card>
    <RowPlaceholder iconSize={56} />
  </Card>
);

const TEXT_CARD = (
  <Card>
    <Block width="40%" height={14} />
    <Block height={12} />
    <Block width="80%" height={12} />
  </Card>
);

const SHAPES = {
  row: ROW_CARD,
  card: TEXT_CARD,
  list: repeatElement(4, () => ROW_CARD),
  group: (
    <Card>
      {repeatElement(4, (index) => (
        <>
          {index > 0 ? <Divider /> : null}
          <RowPlaceholder iconSize={sizes.touchTarget} />
        </>
      ))}
    </Card>
  ),
  detail: (
    <>
      <Block height={140} />
      {TEXT_CARD}
      {ROW_CARD}
    </>
  ),
  form: repeatElement(3, () => (
    <Column gap="sm">
      <Block width="30%" height={14} />
      <Block height={sizes.field} />
    </Column>
  )),
  grid: repeatElement(3, () => (
    <Row gap="sm">
      <Block height={sizes.field} />
      <Block height={sizes.field} />
      <Block height={sizes.field} />
    </Row>
  )),
  chat: repeatElement(BUBBLE_WIDTHS.length, (index) => (
    <Column align={index % 2 === 0 ? "flex-start" : "flex-end"}>
      <Block width={BUBBLE_WIDTHS[index]} height={sizes.touchTarget} />
    </Column>
  )),
};

export type SkeletonShape = keyof typeof SHAPES;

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
      {SHAPES[shape]}
    </Animated.View>
  );
}
