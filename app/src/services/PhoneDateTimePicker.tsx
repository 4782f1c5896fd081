import NativePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../components/ui/Button";
import { Sheet } from "../components/ui/Sheet";
import { useTheme } from "../theme/useTheme";
import type { DateTimePickerProps } from "./types";

const FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
/** A day without a clock change, on which every time of day exists. */
const TIME_REFERENCE_DATE = "2001-01-15";

/** The native picker works in the phone's zone, so wall-clock strings are read and written in that zone. */
function parseLocalValue(mode: DateTimePickerProps["mode"], value: string): Date {
  return DateTime.fromISO(
    mode === "date" ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`,
  ).toJSDate();
}

interface AndroidPickerDialogProps extends Pick<
  AndroidNativeProps,
  "mode" | "value" | "minimumDate" | "maximumDate"
> {
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** Opens the dialog once. `NativePicker` would reopen it on every render, which resets the selection. */
function AndroidPickerDialog({ onConfirm, onCancel, ...options }: AndroidPickerDialogProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options.mode]);
  return null;
}

export function PhoneDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(() => parseLocalValue(mode, value));
  const confirmDate = (date: Date) => onConfirm(DateTime.fromJSDate(date).toFormat(FORMATS[mode]));
  const pickerProps = {
    mode,
    value: selection,
    minimumDate: minimumDate ? parseLocalValue("date", minimumDate) : undefined,
    maximumDate: maximumDate ? parseLocalValue("date", maximumDate) : undefined,
  };

  if (Platform.OS === "android")
    return <AndroidPickerDialog {...pickerProps} onConfirm={confirmDate} onCancel={onCancel} />;
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t("done")} onPress={() => confirmDate(selection)} />}
    >
      <NativePicker
        {...pickerProps}
        display={mode === "date" ? "inline" : "spinner"}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
