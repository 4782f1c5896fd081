import { MAX_MESSAGE_LENGTH } from "@commonkeep/domain/messages/documents";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { z } from "zod";
import type { MessageContent } from "../../hooks/messages/useOutbox";
import { getDraftName } from "../../hooks/messages/useUnsentState";
import { usePhotoAttachments } from "../../hooks/photos/usePhotoAttachments";
import { useDraft } from "../../hooks/useDraft";
import { useIsOffline } from "../../stores/sessionStore";
import { HazardNotice } from "../diagnosis/HazardNotice";
import { AttachmentTiles } from "../photos/AttachmentTiles";
import { ActionSheet } from "../ui/ActionSheet";
import { FieldFrame } from "../ui/FieldFrame";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { ComposerInput } from "./ComposerInput";
import { QuickReplies } from "./QuickReplies";

const draftSchema = z.object({ text: z.string(), photoKeys: z.array(z.string()) });
const EMPTY_DRAFT: MessageContent = { text: "", photoKeys: [] };

interface ComposerProps {
  /** For a resident: safety steps appear when the text describes a hazard. */
  detectsHazards: boolean;
  showsQuickReplies: boolean;
  onSend(content: MessageContent): void;
}

interface ComposerFormProps extends ComposerProps {
  initialDraft: MessageContent;
  onDraftChange(draft: MessageContent): void;
}

function ComposerForm({ initialDraft, onDraftChange, onSend, ...options }: ComposerFormProps) {
  const { t } = useTranslation("messages");
  const isOffline = useIsOffline();
  const [text, setText] = useState(initialDraft.text);
  const [lastSentText, setLastSentText] = useState("");
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  // A send reads the draft after the uploads, and a repeated tap must find it empty before the next render.
  const draftRef = useRef(initialDraft);

  function updateDraft(fields: Partial<MessageContent>) {
    draftRef.current = { ...draftRef.current, ...fields };
    setText(draftRef.current.text);
    onDraftChange(draftRef.current);
  }

  const attachments = usePhotoAttachments({
    initialKeys: initialDraft.photoKeys,
    onKeysChange: (photoKeys) => updateDraft({ photoKeys }),
  });

  async function sendDraft() {
    const photoKeys = await attachments.waitForUploads();
    const content = { text: draftRef.current.text.trim(), photoKeys };
    if (!content.text && photoKeys.length === 0) return;
    onSend(content);
    setLastSentText(content.text);
    attachments.reset();
    updateDraft(EMPTY_DRAFT);
  }

  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;
  const isEmpty = text.trim() === "" && attachments.items.length === 0;
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.extras}>
        <Column gap="sm">
          {/* The safety steps outlast the send, until the resident types something else. */}
          {options.detectsHazards ? <HazardNotice text={text || lastSentText} /> : null}
          <AttachmentTiles attachments={attachments} />
          {/* This yields a gap above the input only while something is shown. */}
          <View />
        </Column>
      </ScrollView>
      {options.showsQuickReplies && isEmpty && !isOffline ? (
        <QuickReplies onSend={(reply) => onSend({ text: reply, photoKeys: [] })} />
      ) : null}
      <FieldFrame error={excessLength > 0 ? t("composer.tooLong") : undefined}>
        <Row gap="sm" align="flex-end">
          <IconButton
            label={t("composer.addPhoto")}
            icon="camera-outline"
            disabled={isOffline}
            onPress={() => setIsPhotoSheetOpen(true)}
          />
          <ComposerInput value={text} onChangeText={(value) => updateDraft({ text: value })} />
          <IconButton
            label={t("composer.send")}
            icon="arrow-up"
            variant="primary"
            disabled={isOffline || isEmpty || excessLength > 0}
            onPress={sendDraft}
          />
        </Row>
      </FieldFrame>
      {isPhotoSheetOpen ? (
        <ActionSheet
          title={t("composer.addPhoto")}
          onClose={() => setIsPhotoSheetOpen(false)}
          actions={[
            {
              label: t("composer.takePhoto"),
              icon: "camera-outline",
              onPress: attachments.addFromCamera,
            },
            {
              label: t("composer.choosePhotos"),
              icon: "images-outline",
              onPress: attachments.addFromLibrary,
            },
          ]}
        />
      ) : null}
    </>
  );
}

/** Writes one message, and keeps a draft per thread. */
export function Composer({ threadId, ...props }: ComposerProps & { threadId: string }) {
  const draft = useDraft(getDraftName(threadId), draftSchema);

  function storeDraft(content: MessageContent) {
    if (content.text || content.photoKeys.length > 0) draft.saveDraft(content);
    else void draft.clearDraft();
  }

  if (!draft.isLoaded) return null;
  return (
    <ComposerForm
      {...props}
      initialDraft={draft.initialDraft ?? EMPTY_DRAFT}
      onDraftChange={storeDraft}
    />
  );
}

const styles = StyleSheet.create({ extras: { flexGrow: 0, flexShrink: 1 } });
