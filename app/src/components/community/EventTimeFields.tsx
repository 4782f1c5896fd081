import { addDays, getLocalDate } from "@commonkeep/domain/common/time";
import type { EventFormOutput, EventFormValues } from "@commonkeep/domain/community/eventForm";
import { DateTime } from "luxon";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../ui/DateTimeField";
import { Row } from "../ui/Layout";
import { ListGroup } from "../ui/ListRow";
import { ToggleRow } from "../ui/Toggle";
import { formatTimeZoneHint } from "./formatTimeZoneHint";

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
  const today = getLocalDate(new Date(), timeZone);

  function setStartTime(time: string) {
    startTime.onChange(time);
    if (endTime.value) return;
    const start = DateTime.fromISO(time, { zone: "UTC" });
    endTime.onChange(DateTime.min(start.plus({ hours: 1 }), start.endOf("day")).toFormat("HH:mm"));
  }

  function setMultiDay(isMultiDay: boolean) {
    endDate.onChange(isMultiDay ? addDays(startDate.value || today, 1) : "");
  }

  return (
    <>
      <DateTimeField
        {...startDate}
        mode="date"
        label={t("eventEditor.date")}
        minimumDate={today}
        hint={formatTimeZoneHint(timeZone)}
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
      <ListGroup>
        <ToggleRow
          title={t("eventEditor.multiDay")}
          value={endDate.value !== ""}
          onChange={setMultiDay}
        />
      </ListGroup>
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
