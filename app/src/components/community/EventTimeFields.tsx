import type { EventFormOutput, EventFormValues } from "@commonkeep/domain/community/eventForm";
import { DateTime } from "luxon";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../ui/DateTimeField";
import { Row } from "../ui/Layout";
import { ToggleRow } from "../ui/Toggle";

type EventControl = Control<EventFormValues, unknown, EventFormOutput>;

function useTimeField(control: EventControl, name: `${"start" | "end"}${"Date" | "Time"}`) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface EventTimeFieldsProps {
  control: EventControl;
  timeZone: string;
}

export function EventTimeFields({ control, timeZone }: EventTimeFieldsProps) {
  const { t } = useTranslation("community");
  const startDate = useTimeField(control, "startDate");
  const startTime = useTimeField(control, "startTime");
  const endTime = useTimeField(control, "endTime");
  const endDate = useTimeField(control, "endDate");
  const now = DateTime.now();
  const today = now.setZone(timeZone).toFormat("yyyy-MM-dd");
  const isPhoneElsewhere = now.setZone(timeZone).offset !== now.offset;

  function setStartTime(time: string) {
    startTime.onChange(time);
    if (endTime.value) return;
    const start = DateTime.fromISO(time, { zone: "UTC" });
    endTime.onChange(DateTime.min(start.plus({ hours: 1 }), start.endOf("day")).toFormat("HH:mm"));
  }

  function setMultiDay(isMultiDay: boolean) {
    const nextDay = DateTime.fromISO(startDate.value || today).plus({ days: 1 });
    endDate.onChange(isMultiDay ? nextDay.toFormat("yyyy-MM-dd") : "");
  }

  return (
    <>
      <DateTimeField
        {...startDate}
        mode="date"
        label={t("eventEditor.date")}
        minimumDate={today}
        hint={
          isPhoneElsewhere
            ? t("eventEditor.timeZoneHint", {
                city: timeZone.replace(/.*\//, "").replace(/_/g, " "),
              })
            : undefined
        }
      />
      <Row align="flex-start">
        <DateTimeField
          {...startTime}
          onChange={setStartTime}
          mode="time"
          label={t("eventEditor.startTime")}
          fill
        />
        <DateTimeField {...endTime} mode="time" label={t("eventEditor.endTime")} fill />
      </Row>
      <ToggleRow
        title={t("eventEditor.multiDay")}
        value={endDate.value !== ""}
        onChange={setMultiDay}
      />
      {endDate.value ? (
        <DateTimeField
          {...endDate}
          mode="date"
          label={t("eventEditor.endDate")}
          minimumDate={startDate.value || today}
        />
      ) : null}
    </>
  );
}
