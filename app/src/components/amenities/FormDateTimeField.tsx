import type { ComponentProps } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { DateTimeField } from "../ui/DateTimeField";

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof DateTimeField>,
  "value" | "onChange" | "error"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  onChange?(value: string): void;
}

/** A `DateTimeField` bound to a react-hook-form field. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...props
}: FormDateTimeFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}
