import type { MaintenanceRequest, RequestNote } from "@commonkeep/domain/requests/documents";
import { noteTextSchema } from "@commonkeep/domain/requests/operations";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { selectRequestNotes } from "../../api/requests";
import { confirmDiscard, useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCommunity } from "../../hooks/useSession";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { showDialog } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
import { ActionRow } from "../ui/ActionRow";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { QueryFallback } from "../ui/QueryView";
import { ShowMoreButton } from "../ui/ShowMoreButton";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { FormTextField } from "../ui/TextField";

const noteFormSchema = z.object({ text: noteTextSchema });

function NoteRow({ request, note }: { request: MaintenanceRequest; note: RequestNote }) {
  const { t } = useTranslation("requests");
  const { uid } = useCommunity();
  const isOffline = useIsOffline();
  const deleteRequestNote = useOperation("deleteRequestNote");

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: t("notes.deleteTitle"),
      icon: "trash",
      tone: "danger",
      confirmLabel: t("notes.delete"),
    });
    if (isConfirmed) await deleteRequestNote({ requestId: request.id, noteId: note.id });
  }

  return (
    <Row gap="xs" align="flex-start">
      <Column gap="none" fill>
        <Text selectable>{note.text}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails(note.authorName, formatDayAndTime(note.createdAt, request.timeZone))}
        </Text>
      </Column>
      {note.authorId === uid ? (
        <IconButton
          label={t("notes.delete")}
          icon="trash-outline"
          variant="plain"
          disabled={isOffline}
          onPress={confirmDeletion}
        />
      ) : null}
    </Row>
  );
}

function NoteForm({ requestId, onClose }: { requestId: string; onClose(): void }) {
  const { t } = useTranslation(["requests", "common"]);
  const addRequestNote = useOperation("addRequestNote");
  const [noteId] = useState(() => randomUUID());
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, { text: "" });
  const hasText = useWatch({ control, name: "text" }).trim() !== "";
  useDiscardGuard(hasText);

  const saveNote = handleSubmit(async ({ text }) => {
    await addRequestNote({ requestId, noteId, text });
    onClose();
  });

  async function cancelNote() {
    if (!hasText || (await confirmDiscard())) onClose();
  }

  return (
    <>
      <FormTextField control={control} name="text" label={t("notes.field")} multiline autoFocus />
      <ActionRow gap="sm">
        <Button compact variant="secondary" label={t("common:cancel")} onPress={cancelNote} />
        <SubmitButton fill compact variant="tinted" label={t("notes.save")} onPress={saveNote} />
      </ActionRow>
    </>
  );
}

/** The managers' notes on a request, newest first. Neither residents nor technicians can read them. */
export function RequestNotes({ request }: { request: MaintenanceRequest }) {
  const { t } = useTranslation("requests");
  const query = useLiveQuery(selectRequestNotes(request.id));
  const [isWriting, setIsWriting] = useState(false);
  return (
    <Card>
      <Row gap="sm">
        <Column gap="none" fill>
          <Text role="heading" variant="subheading">
            {t("notes.title")}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t("notes.visibility")}
          </Text>
        </Column>
        <Icon name="lock-closed-outline" color="textSecondary" />
      </Row>
      {query.status === "error" ? <QueryFallback compact query={query} /> : null}
      {query.data.map((note) => (
        <NoteRow key={note.id} request={request} note={note} />
      ))}
      {query.hasMore ? <ShowMoreButton onPress={query.loadMore} /> : null}
      {isWriting ? (
        <NoteForm requestId={request.id} onClose={() => setIsWriting(false)} />
      ) : (
        <SubmitButton
          compact
          variant="secondary"
          icon="add"
          label={t("notes.add")}
          onPress={() => setIsWriting(true)}
        />
      )}
    </Card>
  );
}
