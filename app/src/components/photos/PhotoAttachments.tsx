import { useTranslation } from "react-i18next";
import type { PhotoAttachmentsState } from "../../hooks/photos/usePhotoAttachments";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { FieldFrame } from "../ui/FieldFrame";
import { Column, Row } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { AttachmentTiles } from "./AttachmentTiles";

interface PhotoAttachmentsProps {
  attachments: PhotoAttachmentsState;
  label: string;
}

/** The photo field of a form. */
export function PhotoAttachments({ attachments, label }: PhotoAttachmentsProps) {
  const { t } = useTranslation("photos");
  const { items, photoKeys, maxCount, addFromCamera, addFromLibrary } = attachments;
  const isUploading = items.some(({ status }) => status === "uploading");
  const failedCount = items.filter(({ status }) => status === "failed").length;

  return (
    <FieldFrame error={failedCount > 0 ? t("failed", { count: failedCount }) : undefined}>
      <Column gap="sm">
        <Row>
          <Text variant="label" fill>
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {isUploading
              ? t("progress", { uploadedCount: photoKeys.length, count: items.length })
              : t("position", { number: items.length, count: maxCount })}
          </Text>
        </Row>
        <AttachmentTiles attachments={attachments} />
        {isUploading ? <ProgressBar fraction={photoKeys.length / items.length} /> : null}
        {items.length < maxCount ? (
          <ActionRow gap="sm">
            <Button
              fill
              compact
              variant="secondary"
              icon="camera-outline"
              label={t("takePhoto")}
              onPress={addFromCamera}
            />
            <Button
              fill
              compact
              variant="secondary"
              icon="images-outline"
              label={t("choose")}
              accessibleName={t("choosePhotos")}
              onPress={addFromLibrary}
            />
          </ActionRow>
        ) : null}
      </Column>
    </FieldFrame>
  );
}
