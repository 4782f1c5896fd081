import { COVER_ARTS } from "@commonkeep/domain/amenities/documents";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { AmenityFormControl } from "../../hooks/amenities/useAmenityForm";
import type { PhotoAttachmentsState } from "../../hooks/photos/usePhotoAttachments";
import { PhotoAttachments } from "../photos/PhotoAttachments";
import { CoverCarousel } from "./CoverCarousel";

interface AmenityCoverFieldsProps {
  control: AmenityFormControl;
  attachments: PhotoAttachmentsState;
}

/** Our art or one photo. Choosing art removes the photo. */
export function AmenityCoverFields({ control, attachments }: AmenityCoverFieldsProps) {
  const { t } = useTranslation("amenities");
  const { field } = useController({ control, name: "coverArt" });
  const hasPhoto = attachments.items.length > 0;
  return (
    <>
      <CoverCarousel
        label={t("editor.cover")}
        options={COVER_ARTS.map((coverArt) => ({
          id: coverArt,
          name: t(`covers.${coverArt}`),
          coverArt,
          coverPhotoKey: null,
        }))}
        selectedId={hasPhoto ? undefined : (field.value ?? undefined)}
        onSelect={(coverArt) => {
          attachments.reset();
          field.onChange(coverArt);
        }}
      />
      <PhotoAttachments attachments={attachments} label={t("editor.coverPhoto")} />
    </>
  );
}
