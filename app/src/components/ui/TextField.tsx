import { useState, type ReactNode, type Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { getFieldErrorMessage } from "../../i18n/getErrorMessage";
import { sizes, spacing, typography } from "../../theme/scales";
import { useTheme } from "../../theme/useTheme";
import { FieldFrame, useFieldStyles } from "./FieldFrame";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useInputAppearance } from "./useInputAppearance";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** Also the accessible name. */
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field without a message, where several fields share one. */
  isInvalid?: boolean;
  icon?: IconName;
  /** Text inside the box, before the input: "$". */
  prefix?: string;
  trailing?: ReactNode;
  /** A button at the trailing edge of the box. */
  action?: { label: string; icon: IconName; onPress(): void };
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  isInvalid,
  icon,
  prefix,
  trailing,
  action,
  fill,
  onFocus,
  onBlur,
  textAlign,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const appearance = useInputAppearance();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={hideLabel ? undefined : label} hint={hint} error={error} fill={fill}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error || isInvalid ? fieldStyles.invalid : null,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon ? <Icon name={icon} color="textSecondary" /> : null}
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={getFieldErrorMessage(error) ?? hint}
          {...appearance}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, textAlign },
          ]}
        />
        {trailing}
        {action ? (
          <View style={styles.action}>
            <IconButton variant="plain" {...action} />
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? "")}
      onChangeText={field.onChange}
      error={fieldState.error?.message ?? error}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    // A line height would push single-line text off center on iOS.
    fontSize: typography.subheading.fontSize,
    fontFamily: typography.body.fontFamily,
  },
  action: { marginRight: -spacing.md },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
});
