import { DateTime } from "luxon";
import { useState } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useIsInFront } from "../../hooks/useIsInFront";
import { formatDate, formatTimeOfDay } from "../../i18n/formatters";
import type { DateTimePickerProps } from "../../services/types";
import { useServices } from "../../services/useServices";
import { PickerField, type PickerFieldProps } from "./PickerField";

const DEFAULT_TIME = "09:00";

interface DateTimeFieldProps
  extends
    Pick<PickerFieldProps, "label" | "hint" | "error" | "fill" | "disabled">,
    Pick<DateTimePickerProps, "mode" | "minimumDate" | "maximumDate"> {
  /** `yyyy-mm-dd` or `HH:mm`; empty while unset. */
  value: string;
  onChange(value: string): void;
}

/** A field that opens the native date or time picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isInFront = useIsInFront();
  const isDate = mode === "date";
  const formatValue = () => (isDate ? formatDate(value, "full") : formatTimeOfDay(value));

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? "calendar-outline" : "time-outline"}
        placeholder={t(isDate ? "chooseDate" : "chooseTime")}
        valueText={value ? formatValue() : undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && isInFront ? (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value || (isDate ? (minimumDate ?? DateTime.now().toISODate()) : DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onChange(selection);
          }}
        />
      ) : null}
    </>
  );
}

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends Omit<
  DateTimeFieldProps,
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
