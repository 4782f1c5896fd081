import { Button } from "@commonkeep/app/src/components/ui/Button";
import { Sheet } from "@commonkeep/app/src/components/ui/Sheet";
import { TextField } from "@commonkeep/app/src/components/ui/TextField";
import type { DateTimePickerProps } from "@commonkeep/app/src/services/types";
import { useState } from "react";

export function createFakeNetworkMonitor(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(onChange: (isConnected: boolean) => void) {
      listeners.add(onChange);
      onChange(isConnected);
      return () => void listeners.delete(onChange);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((onChange) => onChange(value));
    },
  };
}

export function createFakeDocumentSharing() {
  return {
    printHtml: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    shareCsv: jest.fn(async () => {}),
  };
}

export function FakeMapView() {
  return null;
}

export function FakeDateTimePicker({ title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selection)} />}
    >
      <TextField label="Picker value" value={selection} onChangeText={setSelection} />
    </Sheet>
  );
}
