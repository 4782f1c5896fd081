import { intervalFormSchema } from "@commonkeep/domain/inspections/operations";
import { DEFAULT_INTERVAL_DAYS } from "@commonkeep/domain/inspections/schedule";
import type { Property } from "@commonkeep/domain/organizations/documents";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { ChoiceChips } from "../ui/ChoiceChips";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";

const PRESET_DAY_COUNTS = [90, 180, 365];

/** Sets a property's interval, and turns its inspections on if they are off. */
export function IntervalSheet({ property, onClose }: { property: Property; onClose(): void }) {
  const { t } = useTranslation(["inspections", "common"]);
  const updateSettings = useOperation("updateInspectionSettings");
  const [wasEnabled] = useState(property.selfInspectionEnabled);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(intervalFormSchema, {
    intervalDays: String(property.inspectionIntervalDays ?? DEFAULT_INTERVAL_DAYS),
  });
  const typedInterval = useWatch({ control, name: "intervalDays" });

  const saveInterval = handleSubmit(async ({ intervalDays }) => {
    await updateSettings({
      propertyId: property.id,
      selfInspectionEnabled: true,
      inspectionIntervalDays: intervalDays,
    });
    onClose();
  });

  return (
    <Sheet
      title={t("interval.title")}
      subtitle={property.name}
      hasUnsavedEdits={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t(wasEnabled ? "common:save" : "interval.turnOn")}
          onPress={saveInterval}
        />
      }
    >
      <ChoiceChips
        options={PRESET_DAY_COUNTS.map((count) => ({
          value: String(count),
          label: t("interval.preset", { count }),
        }))}
        selection={typedInterval}
        onSelect={(value) => setValue("intervalDays", value, { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="intervalDays"
        label={t("interval.label")}
        hint={t(wasEnabled ? "interval.changeHint" : "interval.enableHint")}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
    </Sheet>
  );
}
