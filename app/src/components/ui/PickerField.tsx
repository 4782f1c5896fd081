import { FieldFrame, useFieldStyles } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface PickerFieldProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  fill?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  disabled,
  onPress,
  ...frameProps
}: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        label={label}
        aria-valuetext={valueText}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, frameProps.error ? styles.invalid : null, disabled && styles.disabled]}
      >
        {icon ? <Icon name={icon} color="textSecondary" /> : null}
        <Text color={valueText ? "text" : "textSecondary"} fill>
          {valueText ?? placeholder}
        </Text>
        {icon || disabled ? null : <Icon name="chevron-down" size={18} color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
}
