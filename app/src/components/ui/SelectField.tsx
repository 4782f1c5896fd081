import { useState } from "react";
import { ActionSheet } from "./ActionSheet";
import type { Option } from "./ChoiceChips";
import { PickerField, type PickerFieldProps } from "./PickerField";

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, "valueText" | "onPress"> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** A field that chooses one of `options` in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const actions = options.map((option) => ({
    label: option.label,
    icon: option.icon,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ActionSheet title={fieldProps.label} actions={actions} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
