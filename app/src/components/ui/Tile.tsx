import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/colors";
import { useFillStyle } from "./ActionRow";
import { PressableCard } from "./Card";
import type { IconName } from "./Icon";
import { IconBox } from "./IconBox";
import { Column } from "./Layout";
import { Text } from "./Text";

interface TileProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  /** Makes the tile one option of a single choice. */
  selected?: boolean;
  onPress(): void;
}

/** Half of a two-column menu. Place two in an `ActionRow`. */
export function Tile({ title, subtitle, icon, tone, selected, onPress }: TileProps) {
  const fillStyle = useFillStyle();
  return (
    <PressableCard
      label={title}
      accessibilityHint={subtitle}
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      variant={selected ? "selected" : "surface"}
      onPress={onPress}
      style={[styles.tile, fillStyle]}
    >
      <IconBox icon={icon} tone={tone} />
      <Column gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ tile: { padding: 14 } });
