import type { CommunityEvent } from "@commonkeep/domain/community/documents";
import { createEventFormSchema, getWallClockFields } from "@commonkeep/domain/community/eventForm";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCommunity } from "../../hooks/useSession";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { showToast } from "../../stores/overlayStore";
import { StackHeader } from "../ui/Headers";
import { ListGroup } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SubmitButton } from "../ui/SubmitButton";
import { FormTextField } from "../ui/TextField";
import { ToggleRow } from "../ui/Toggle";
import { EventTimeFields } from "./EventTimeFields";

const BLANK_TIMES = { startDate: "", startTime: "", endTime: "", endDate: "" };

/** The screen that creates an event, or edits `existing`. */
export function EventForm({ existing, timeZone }: { existing?: CommunityEvent; timeZone: string }) {
  const { t } = useTranslation(["community", "common"]);
  const navigation = useStackNavigation();
  const { orgId, organization } = useCommunity();
  const saveEvent = useOperation("saveEvent");
  const [eventId] = useState(() => existing?.id ?? randomUUID());
  const [schema] = useState(() => createEventFormSchema(timeZone, existing ? null : new Date()));
  const { control, handleSubmit, setValue, setFocus, formState } = useSchemaForm(schema, {
    title: existing?.title ?? "",
    place: existing?.place ?? "",
    description: existing?.description ?? "",
    pushed: true,
    ...(existing ? getWallClockFields(existing, timeZone) : BLANK_TIMES),
  });
  const pushed = useWatch({ control, name: "pushed" });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submitEvent = handleSubmit(async (fields) => {
    await saveEvent({ ...fields, orgId, eventId });
    markSaved();
    if (existing) navigation.goBack();
    else navigation.replace("EventDetail", { eventId });
    showToast(t(existing ? "announcementEditor.savedToast" : "eventEditor.createdToast"));
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(existing ? "event.edit" : "create.event")}
          subtitle={organization.name}
        />
      }
      footer={
        <SubmitButton
          label={t(existing ? "announcementEditor.saveChanges" : "eventEditor.create")}
          onPress={submitEvent}
        />
      }
    >
      {existing && existing.yesCount > 0 ? (
        <Notice
          tone="info"
          icon="notifications"
          title={t("eventEditor.editHint", { count: existing.yesCount })}
        />
      ) : null}
      <FormTextField
        control={control}
        name="title"
        label={t("eventEditor.titleLabel")}
        placeholder={t("eventEditor.titlePlaceholder")}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("place")}
      />
      <FormTextField
        control={control}
        name="place"
        label={t("eventEditor.place")}
        placeholder={t("eventEditor.placePlaceholder")}
        icon="location-outline"
        returnKeyType="done"
      />
      <EventTimeFields control={control} timeZone={timeZone} />
      <FormTextField
        control={control}
        name="description"
        label={t("eventEditor.description")}
        placeholder={t("common:optional")}
        multiline
      />
      {existing ? null : (
        <ListGroup>
          <ToggleRow
            title={t("announcementEditor.push")}
            subtitle={t("announcementEditor.pushHint")}
            value={pushed}
            onChange={(value) => setValue("pushed", value)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
