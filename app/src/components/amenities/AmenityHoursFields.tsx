import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { AmenityFormControl } from "../../hooks/amenities/useAmenityForm";
import { ChoiceChips } from "../ui/ChoiceChips";
import { FormDateTimeField } from "../ui/DateTimeField";
import { Row } from "../ui/Layout";
import { AmenityNumberField } from "./AmenityNumberField";
import { formatSlotLength } from "./bookingFormatters";

const PRESET_SLOT_MINUTES = [30, 60, 90, 120, 240];
const CUSTOM_OPTION = "custom";

export function AmenityHoursFields({ control }: { control: AmenityFormControl }) {
  const { t } = useTranslation("amenities");
  const slotMinutes = useController({ control, name: "slotMinutes" }).field;
  const [isCustom, setIsCustom] = useState(!PRESET_SLOT_MINUTES.includes(slotMinutes.value));

  function selectSlotLength(option: number | typeof CUSTOM_OPTION) {
    setIsCustom(option === CUSTOM_OPTION);
    if (option !== CUSTOM_OPTION) slotMinutes.onChange(option);
  }

  return (
    <>
      <Row align="flex-start">
        <FormDateTimeField
          fill
          control={control}
          name="openTime"
          mode="time"
          label={t("editor.openTime")}
        />
        <FormDateTimeField
          fill
          control={control}
          name="closeTime"
          mode="time"
          label={t("editor.closeTime")}
        />
      </Row>
      <ChoiceChips<number | typeof CUSTOM_OPTION>
        label={t("editor.slotLength")}
        options={[
          ...PRESET_SLOT_MINUTES.map((value) => ({ value, label: formatSlotLength(value) })),
          { value: CUSTOM_OPTION, label: t("editor.customSlotLength") },
        ]}
        selection={isCustom ? CUSTOM_OPTION : slotMinutes.value}
        onSelect={selectSlotLength}
      />
      {isCustom ? <AmenityNumberField control={control} name="slotMinutes" /> : null}
    </>
  );
}
