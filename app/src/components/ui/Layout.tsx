import { StyleSheet, View, type FlexAlignType, type ViewProps } from "react-native";
import { spacing, type SpacingName } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";

interface LayoutProps extends ViewProps {
  gap?: SpacingName | "none";
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

function getLayoutStyle(
  gap: SpacingName | "none",
  align: FlexAlignType | undefined,
  fill: boolean | undefined,
) {
  return [{ gap: gap === "none" ? 0 : spacing[gap], alignItems: align }, fill && styles.fill];
}

export function Column({ gap = "md", align, fill, style, ...props }: LayoutProps) {
  return <View {...props} style={[getLayoutStyle(gap, align, fill), style]} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  justify?: "center" | "space-between" | "flex-end";
}

export function Row({
  gap = "md",
  align = "center",
  fill,
  wrap,
  justify,
  style,
  ...props
}: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        getLayoutStyle(gap, align, fill),
        wrap && styles.wrap,
        { justifyContent: justify },
        style,
      ]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1, minWidth: 0 },
});
