import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** One of the figures that stand side by side on a brand card. */
export function Statistic({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible gap="none">
      <Text variant="heading" color="onBrandSurface">
        {value}
      </Text>
      <Text variant="caption" color="onBrandSurfaceSecondary">
        {label}
      </Text>
    </Column>
  );
}
