import type { RequestNote } from "@commonkeep/domain/requests/documents";
import { noteTextSchema } from "@commonkeep/domain/requests/operations";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { selectRequestNotes } from "../../api/requests";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useOperation } from "../../hooks/useOperation";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useCommunity } from "../../hooks/useSession";
import { formatDayAndTime, joinDetails } from "../../i18n/formatters";
import { showDialog } from "../../stores/overlayStore";
import { useIsOffline } from "../../stores/sessionStore";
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

function NoteRow({ requestId, note }: { requestId: string; note: RequestNote }) {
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
    if (isConfirmed) await deleteRequestNote({ requestId, noteId: note.id });
  }

  return (
    <Row gap="xs" align="flex-start">
      <Column gap="none" fill>
        <Text selectable>{note.text}</Text>
        <Text variant="detail" color="textSecondary">
          {joinDetails(note.authorName, formatDayAndTime(note.createdAt))}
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

function NoteForm({ requestId, onSaved }: { requestId: string; onSaved(): void }) {
  const { t } = useTranslation("requests");
  const addRequestNote = useOperation("addRequestNote");
  const [noteId] = useState(() => randomUUID());
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, { text: "" });
  useDiscardGuard(useWatch({ control, name: "text" }).trim() !== "");

  const saveNote = handleSubmit(async ({ text }) => {
    await addRequestNote({ requestId, noteId, text });
    onSaved();
  });

  return (
    <>
      <FormTextField control={control} name="text" label={t("notes.field")} multiline autoFocus />
      <SubmitButton compact variant="tinted" label={t("notes.save")} onPress={saveNote} />
    </>
  );
}

/** The managers' notes on a request, newest first. Neither residents nor technicians can read them. */
export function RequestNotes({ requestId }: { requestId: string }) {
  const { t } = useTranslation("requests");
  const query = useLiveQuery(selectRequestNotes(requestId));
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
        <NoteRow key={note.id} requestId={requestId} note={note} />
      ))}
      {query.hasMore ? <ShowMoreButton onPress={query.loadMore} /> : null}
      {isWriting ? (
        <NoteForm requestId={requestId} onSaved={() => setIsWriting(false)} />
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
