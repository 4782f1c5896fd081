import { Button } from "@commonkeep/app/src/components/ui/Button";
import { Sheet } from "@commonkeep/app/src/components/ui/Sheet";
import type { DateTimePickerProps } from "@commonkeep/app/src/services/types";
import { useState } from "react";

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" disabled={!selection} onPress={() => onConfirm(selection)} />}
    >
      <input
        aria-label="Picker value"
        type={mode}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setSelection(event.target.value)}
        style={{ fontSize: 18, padding: 12 }}
      />
    </Sheet>
  );
}
