import type { Job } from "@commonkeep/domain/jobs/documents";
import { createVisitTimeSchema, splitVisitTime } from "@commonkeep/domain/jobs/visitTime";
import { DateTime } from "luxon";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { formatInstant, formatTimeOfDay } from "../../i18n/formatters";
import { showToast } from "../../stores/overlayStore";
import { ChoiceChip } from "../ui/ChoiceChips";
import { FormDateTimeField } from "../ui/DateTimeField";
import { ScrollingRow } from "../ui/ScrollingRow";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";

const COMMON_TIMES = ["08:00", "10:00", "13:00", "15:00"];

/** Sets or moves the visit time of `job`, in the property's time zone. */
export function ScheduleVisitSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const { t } = useTranslation(["jobs", "common"]);
  const scheduleJob = useOperation("scheduleJob");
  const now = useNow();
  const { timeZone } = job;
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const today = splitVisitTime(now, timeZone).date;
  const tomorrow = splitVisitTime(localNow.plus({ days: 1 }).toJSDate(), timeZone).date;
  const isPhoneElsewhere = localNow.offset !== DateTime.fromJSDate(now).offset;

  const { control, handleSubmit, reset, formState } = useSchemaForm(
    createVisitTimeSchema(timeZone, () => new Date()),
    job.visitAt ? splitVisitTime(job.visitAt, timeZone) : { date: today, time: "" },
  );
  const { field: dateField } = useController({ control, name: "date" });
  const { field: timeField } = useController({ control, name: "time" });
  const submitVisitTime = handleSubmit(async ({ visitAt }) => {
    await scheduleJob({ jobId: job.id, visitAt: visitAt.toISOString() });
    showToast(t("schedule.saved"));
    onClose();
  });

  return (
    <Sheet
      title={t(job.visitAt ? "schedule.moveTitle" : "schedule.title")}
      subtitle={t("schedule.subtitle")}
      onClose={onClose}
      hasUnsavedEdits={formState.isDirty}
      footer={<SubmitButton label={t("schedule.confirm")} onPress={submitVisitTime} />}
    >
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t("schedule.date")}
        minimumDate={today}
      />
      <ScrollingRow>
        <ChoiceChip
          role="radio"
          label={t("common:time.today")}
          selected={dateField.value === today}
          onPress={() => dateField.onChange(today)}
        />
        <ChoiceChip
          role="radio"
          label={t("common:time.tomorrow")}
          selected={dateField.value === tomorrow}
          onPress={() => dateField.onChange(tomorrow)}
        />
        <ChoiceChip
          icon="flash-outline"
          label={t("schedule.now")}
          onPress={() => reset(splitVisitTime(new Date(), timeZone))}
        />
      </ScrollingRow>
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        label={t("schedule.time")}
        hint={
          isPhoneElsewhere
            ? t("schedule.zoneHint", { time: formatInstant(now, "time", timeZone) })
            : undefined
        }
      />
      <ScrollingRow>
        {COMMON_TIMES.map((time) => (
          <ChoiceChip
            key={time}
            role="radio"
            label={formatTimeOfDay(time)}
            selected={timeField.value === time}
            onPress={() => timeField.onChange(time)}
          />
        ))}
      </ScrollingRow>
    </Sheet>
  );
}
