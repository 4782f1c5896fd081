import { LOCATIONS, ROOMS, type RequestLocation } from "@commonkeep/domain/requests/requestForm";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { RequestFormApi } from "../../hooks/requests/useRequestForm";
import { HazardNotice } from "../diagnosis/HazardNotice";
import { ChoiceChips } from "../ui/ChoiceChips";
import { FormTextField } from "../ui/TextField";

function isRoom(location: RequestLocation | null): boolean {
  return ROOMS.some((room) => room === location);
}

/** Where the problem is and what it is, with safety steps as soon as the text describes a hazard. */
export function ProblemFields({ form }: { form: RequestFormApi }) {
  const { t } = useTranslation("requests");
  const { control, setValue, setFocus } = form;
  const [location, description] = useWatch({ control, name: ["location", "description"] });

  function selectLocation(tappedLocation: RequestLocation) {
    const nextLocation = tappedLocation === location ? null : tappedLocation;
    const isRoomSelected = isRoom(nextLocation);
    setValue("location", nextLocation);
    setValue("locationInUnit", isRoomSelected ? t(`form.locations.${tappedLocation}`) : "");
    if (isRoomSelected && !description) setFocus("description");
  }

  return (
    <>
      <ChoiceChips
        label={t("form.location")}
        options={LOCATIONS.map((value) => ({ value, label: t(`form.locations.${value}`) }))}
        selection={location}
        onSelect={selectLocation}
      />
      {location && !isRoom(location) ? (
        <FormTextField
          control={control}
          name="locationInUnit"
          label={t("form.locationDetail")}
          placeholder={t(location === "other" ? "form.otherExample" : "form.commonAreaExample")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("description")}
        />
      ) : null}
      {/* Below the field, the keyboard would cover it. */}
      <HazardNotice text={description} />
      <FormTextField
        control={control}
        name="description"
        label={t("form.description")}
        placeholder={t("form.descriptionExample")}
        multiline
      />
    </>
  );
}
