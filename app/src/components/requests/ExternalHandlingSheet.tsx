import type { MaintenanceRequest } from "@commonkeep/domain/requests/documents";
import {
  externalHandlingFormSchema,
  getExternalHandlingValues,
  getVisitInstant,
} from "@commonkeep/domain/requests/externalHandlingForm";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { showToast } from "../../stores/overlayStore";
import { Button } from "../ui/Button";
import { DateTimeField } from "../ui/DateTimeField";
import { Row } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";

interface ExternalHandlingSheetProps {
  request: MaintenanceRequest;
  onClose(): void;
}

export function ExternalHandlingSheet({ request, onClose }: ExternalHandlingSheetProps) {
  const { t } = useTranslation(["requests", "common"]);
  const handleRequestExternally = useOperation("handleRequestExternally");
  const { control, handleSubmit, setValue, clearErrors } = useSchemaForm(
    externalHandlingFormSchema,
    getExternalHandlingValues(request),
  );
  const [date, time] = useWatch({ control, name: ["date", "time"] });
  const { errors, isDirty } = useFormState({ control });

  function setVisit(nextDate: string, nextTime: string) {
    setValue("date", nextDate, { shouldDirty: true });
    setValue("time", nextTime, { shouldDirty: true });
    clearErrors("time");
  }

  const saveHandling = handleSubmit(async (values) => {
    await handleRequestExternally({
      requestId: request.id,
      handlerName: values.handlerName,
      visitAt: getVisitInstant(values, request.timeZone),
    });
    showToast(t("external.done"));
    onClose();
  });

  return (
    <Sheet
      title={t("external.action")}
      subtitle={t("external.subtitle")}
      hasUnsavedEdits={isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t("common:save")} onPress={saveHandling} />}
    >
      <FormTextField
        control={control}
        name="handlerName"
        label={t("external.handler")}
        placeholder={t("external.handlerExample")}
        returnKeyType="done"
      />
      <DateTimeField
        mode="date"
        label={t("external.date")}
        value={date}
        onChange={(value) => setVisit(value, time)}
      />
      {date ? (
        <>
          <DateTimeField
            mode="time"
            label={t("external.time")}
            value={time}
            error={errors.time?.message}
            onChange={(value) => setVisit(date, value)}
          />
          <Row>
            <Button
              variant="link"
              label={t("external.clearVisit")}
              onPress={() => setVisit("", "")}
            />
          </Row>
        </>
      ) : null}
    </Sheet>
  );
}
