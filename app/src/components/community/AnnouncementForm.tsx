import { getAudiencePropertyId, type Announcement } from "@commonkeep/domain/community/documents";
import { announcementFieldsSchema } from "@commonkeep/domain/community/operations";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { selectProperties } from "../../api/session";
import { usePushPrompt } from "../../hooks/notifications/usePushPrompt";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCommunity } from "../../hooks/useSession";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { showToast } from "../../stores/overlayStore";
import { PropertyChoices } from "../organizations/PropertyChoices";
import { FieldFrame } from "../ui/FieldFrame";
import { StackHeader } from "../ui/Headers";
import { ListGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";
import { ToggleRow } from "../ui/Toggle";
import { AnnouncementPreviewSheet } from "./AnnouncementPreviewSheet";

type Fields = z.output<typeof announcementFieldsSchema>;

/** The screen that posts an announcement, or edits `existing`. In an edit, `pushed` means "notify again". */
export function AnnouncementForm({ existing }: { existing?: Announcement }) {
  const { t } = useTranslation("community");
  const navigation = useStackNavigation();
  const { orgId, organization } = useCommunity();
  const properties = useLiveQuery(selectProperties(orgId));
  const saveAnnouncement = useOperation("saveAnnouncement");
  const promptForPush = usePushPrompt();
  // One id per form, so that a retry after a lost response neither posts nor notifies twice.
  const [submissionId] = useState(randomUUID);
  const [previewedFields, setPreviewedFields] = useState<Fields | null>(null);
  const { control, handleSubmit, setValue, setFocus, formState } = useSchemaForm(
    announcementFieldsSchema,
    {
      title: existing?.title ?? "",
      body: existing?.body ?? "",
      pinned: existing?.pinned ?? false,
      pushed: !existing,
      propertyId: existing ? getAudiencePropertyId(existing) : null,
    },
  );
  const [pinned, pushed, propertyId = null] = useWatch({
    control,
    name: ["pinned", "pushed", "propertyId"],
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const needsPreview = !existing || pushed === true;
  const propertyName = propertyId
    ? (properties.data.find(({ id }) => id === propertyId)?.name ?? existing?.propertyName ?? null)
    : null;

  async function saveFields(fields: Fields) {
    await saveAnnouncement({
      ...fields,
      orgId,
      announcementId: existing?.id ?? submissionId,
      resendId: existing && fields.pushed ? submissionId : null,
    });
    setPreviewedFields(null);
    markSaved();
    navigation.goBack();
    showToast(t(existing ? "announcementEditor.savedToast" : "announcementEditor.postedToast"));
    if (!existing) promptForPush();
  }

  const submitForm = handleSubmit(async (fields) => {
    if (needsPreview) setPreviewedFields(fields);
    else await saveFields(fields);
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(existing ? "announcementEditor.editTitle" : "create.announcement")}
          subtitle={organization.name}
        />
      }
      footer={
        <SubmitButton
          label={t(needsPreview ? "announcementEditor.preview" : "announcementEditor.saveChanges")}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t("announcementEditor.titleLabel")}
        placeholder={t("announcementEditor.titlePlaceholder")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("body")}
      />
      <FormTextField
        control={control}
        name="body"
        label={t("announcementEditor.bodyLabel")}
        placeholder={t("announcementEditor.bodyPlaceholder")}
        multiline
      />
      {properties.data.length > 1 ? (
        <FieldFrame label={t("announcementEditor.audience")}>
          <PropertyChoices
            selectedId={propertyId}
            onSelect={({ id }) => setValue("propertyId", id, { shouldDirty: true })}
            onSelectAll={() => setValue("propertyId", null, { shouldDirty: true })}
          />
        </FieldFrame>
      ) : null}
      <ListGroup>
        <ToggleRow
          title={t(existing ? "announcementEditor.pushAgain" : "announcementEditor.push")}
          subtitle={t(
            existing ? "announcementEditor.pushAgainHint" : "announcementEditor.pushHint",
          )}
          value={pushed === true}
          onChange={(value) => setValue("pushed", value, { shouldDirty: true })}
        />
        <ToggleRow
          title={t("announcement.pin")}
          subtitle={t("announcementEditor.pinHint")}
          value={pinned === true}
          onChange={(value) => setValue("pinned", value, { shouldDirty: true })}
        />
      </ListGroup>
      {previewedFields ? (
        <AnnouncementPreviewSheet
          draft={{ ...previewedFields, propertyName }}
          propertyId={propertyId}
          confirmLabel={t(
            existing ? "announcementEditor.saveAndNotify" : "announcementEditor.post",
          )}
          onConfirm={() => saveFields(previewedFields)}
          onClose={() => setPreviewedFields(null)}
        />
      ) : null}
    </Screen>
  );
}
