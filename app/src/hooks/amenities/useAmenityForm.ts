import type { Amenity } from "@commonkeep/domain/amenities/documents";
import { amenitySchema } from "@commonkeep/domain/amenities/schemas";
import type { OperationInput } from "@commonkeep/domain/operations";
import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../stores/overlayStore";
import { usePhotoAttachments } from "../photos/usePhotoAttachments";
import { useDiscardGuard } from "../useDiscardGuard";
import { useOperation } from "../useOperation";
import { useSchemaForm } from "../useSchemaForm";
import { useAmenityChange } from "./useAmenityChange";

const NEW_AMENITY = {
  name: "",
  openTime: "08:00",
  closeTime: "20:00",
  slotMinutes: 60,
  capacity: 1,
  maxActiveBookingsPerUnit: 2,
  advanceDays: 30,
  houseRules: null,
  coverArt: "clubhouse",
} as const;

function getDefaultValues(amenity: Amenity | undefined, propertyId: string | undefined) {
  const source = amenity ?? NEW_AMENITY;
  return {
    amenityId: amenity?.id ?? randomUUID(),
    propertyId,
    name: source.name,
    openTime: source.openTime,
    closeTime: source.closeTime,
    slotMinutes: source.slotMinutes,
    capacity: source.capacity,
    maxActiveBookingsPerUnit: source.maxActiveBookingsPerUnit,
    advanceDays: source.advanceDays,
    houseRules: source.houseRules ?? "",
    coverArt: source.coverArt,
  };
}

/** The state and the submission of the form that edits `amenity`, or without one creates an amenity. */
export function useAmenityForm(
  amenity: Amenity | undefined,
  initialPropertyId: string | undefined,
) {
  const { t } = useTranslation("amenities");
  const navigation = useNavigation();
  const saveAmenity = useOperation("saveAmenity");
  const { requestChange, pendingChange, dismissChange } = useAmenityChange();
  const [defaultValues] = useState(() => getDefaultValues(amenity, initialPropertyId));
  const { control, handleSubmit, formState } = useSchemaForm(amenitySchema, defaultValues);
  const initialKeys = amenity?.coverPhotoKey ? [amenity.coverPhotoKey] : [];
  const attachments = usePhotoAttachments({ initialKeys, maxCount: 1 });
  const isPhotoChanged =
    attachments.items.length !== initialKeys.length || attachments.photoKeys[0] !== initialKeys[0];
  const allowLeaving = useDiscardGuard(formState.isDirty || isPhotoChanged);

  async function saveAndClose(input: OperationInput<"saveAmenity">) {
    await saveAmenity(input);
    allowLeaving();
    showToast(amenity ? t("editor.savedToast") : t("editor.createdToast", { name: input.name }));
    navigation.goBack();
  }

  const submitForm = handleSubmit(
    async (fields) => {
      const [coverPhotoKey] = await attachments.waitForUploads();
      const applyChange = () => saveAndClose({ ...fields, coverPhotoKey });
      const { amenityId, openTime, closeTime, capacity } = fields;
      if (amenity) await requestChange({ amenityId, openTime, closeTime, capacity }, applyChange);
      else await applyChange();
    },
    // The invalid field may be scrolled out of view.
    () => showToast(t("editor.invalidToast"), "danger"),
  );

  return { control, attachments, submitForm, pendingChange, dismissChange };
}

export type AmenityFormControl = ReturnType<typeof useAmenityForm>["control"];
