import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, type SpacingName } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { Touchable, type TouchableProps } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** `brand` is the dark green hero card; its text uses `onBrandSurface` and `onBrandSurfaceSecondary`. */
  variant?: "surface" | "brand" | "selected";
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
}

function useCardStyle({ variant = "surface", gap = "md", style }: Omit<CardProps, "children">) {
  const styles = useStyles();
  return [styles.card, styles[variant], { gap: spacing[gap] }, style];
}

export function Card({ children, ...props }: CardProps) {
  return <View style={useCardStyle(props)}>{children}</View>;
}

/** A card that is one button. Put no other control inside it: screen readers could not reach that. */
export function PressableCard({
  variant,
  gap,
  style,
  ...props
}: CardProps & Omit<TouchableProps, "children">) {
  return <Touchable {...props} style={useCardStyle({ variant, gap, style })} />;
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  brand: { backgroundColor: colors.brandSurface, borderColor: colors.brandSurface },
  selected: {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
