import { radius, sizes, spacing } from "../../theme/scales";
import { createStyles } from "../../theme/useTheme";
import { FieldFrame } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  role?: "button" | "radio" | "checkbox";
  onPress(): void;
}

export function ChoiceChip({
  label,
  icon,
  selected = false,
  role = "button",
  onPress,
}: ChoiceChipProps) {
  const styles = useStyles();
  const color = selected ? "primary" : "text";
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  label?: string;
  options: readonly Option<Value>[];
  /** One value, or for a multiple choice an array. */
  selection: Value | readonly Value[] | null | undefined;
  /** Called with the tapped value, whether or not it was selected. */
  onSelect(value: Value): void;
  error?: string;
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  selection,
  onSelect,
  error,
}: ChoiceChipsProps<Value>) {
  const isMultiple = Array.isArray(selection);
  return (
    <FieldFrame label={label} error={error}>
      <Row gap="sm" wrap role={isMultiple ? "group" : "radiogroup"}>
        {options.map(({ value, ...option }) => {
          const selected = isMultiple ? selection.includes(value) : selection === value;
          const icon = isMultiple && selected ? "checkmark" : option.icon;
          return (
            <ChoiceChip
              key={value}
              label={option.label}
              icon={icon}
              selected={selected}
              role={isMultiple ? "checkbox" : "radio"}
              onPress={() => onSelect(value)}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
