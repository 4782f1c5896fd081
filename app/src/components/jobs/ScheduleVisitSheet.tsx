import type { Job } from "@commonkeep/domain/jobs/documents";
import { createVisitTimeSchema, splitVisitTime } from "@commonkeep/domain/jobs/visitTime";
import { DateTime } from "luxon";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNow } from "../../hooks/useNow";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { formatInstant } from "../../i18n/formatters";
import { showToast } from "../../stores/overlayStore";
import { ChoiceChip } from "../ui/ChoiceChips";
import { DateTimeField } from "../ui/DateTimeField";
import { Row } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";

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

  const { control, handleSubmit, reset } = useSchemaForm(
    createVisitTimeSchema(timeZone, () => new Date()),
    job.visitAt ? splitVisitTime(job.visitAt, timeZone) : { date: today, time: "" },
  );
  const date = useController({ control, name: "date" });
  const time = useController({ control, name: "time" });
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
      footer={<SubmitButton label={t("schedule.confirm")} onPress={submitVisitTime} />}
    >
      <Row gap="sm" wrap>
        <ChoiceChip
          icon="flash-outline"
          label={t("schedule.now")}
          onPress={() => reset(splitVisitTime(new Date(), timeZone))}
        />
        <ChoiceChip
          role="radio"
          label={t("common:time.today")}
          selected={date.field.value === today}
          onPress={() => date.field.onChange(today)}
        />
        <ChoiceChip
          role="radio"
          label={t("common:time.tomorrow")}
          selected={date.field.value === tomorrow}
          onPress={() => date.field.onChange(tomorrow)}
        />
      </Row>
      <DateTimeField
        mode="date"
        label={t("schedule.date")}
        minimumDate={today}
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
      <DateTimeField
        mode="time"
        label={t("schedule.time")}
        hint={
          isPhoneElsewhere
            ? t("schedule.zoneHint", { time: formatInstant(now, "time", timeZone) })
            : undefined
        }
        value={time.field.value}
        onChange={time.field.onChange}
        error={time.fieldState.error?.message}
      />
    </Sheet>
  );
}
