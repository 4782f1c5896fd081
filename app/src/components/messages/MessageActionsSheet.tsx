import type { ChatRow } from "@commonkeep/domain/messages/chatRows";
import type { Thread } from "@commonkeep/domain/messages/documents";
import { useTranslation } from "react-i18next";
import { useCreateRequestFromChat } from "../../hooks/messages/useCreateRequestFromChat";
import { copyText } from "../../services/copyText";
import { openLink } from "../../services/openLink";
import { ActionSheet, type SheetAction } from "../ui/ActionSheet";
import { splitLinks } from "../ui/splitLinks";

const MAX_LINK_ACTION_COUNT = 3;
const MAX_EXCERPT_LENGTH = 80;

/** Returns the start of `text` on one line, since the sheet can cover its message. */
function formatExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, " "));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join("");
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

interface MessageActionsSheetProps {
  row: ChatRow;
  thread: Thread | undefined;
  onReport(): void;
  onDiscard(): void;
  onClose(): void;
}

export function MessageActionsSheet({ row, thread, ...handlers }: MessageActionsSheetProps) {
  const { t } = useTranslation("messages");
  const createRequest = useCreateRequestFromChat(thread);
  const { message, deliveryStatus } = row;

  // A screen reader cannot reach a link inside a bubble, so each is repeated here.
  const linkActions = splitLinks(message.text).flatMap(({ text, url }): SheetAction[] => {
    if (!url) return [];
    const isPhoneNumber = url.startsWith("tel:");
    const label = t(isPhoneNumber ? "actions.call" : "actions.openLink", { text });
    const icon = isPhoneNumber ? "call-outline" : "open-outline";
    return [{ label, icon, onPress: () => openLink(url) }];
  });

  return (
    <ActionSheet
      title={t("messageActions")}
      subtitle={formatExcerpt(message.text)}
      onClose={handlers.onClose}
      actions={[
        createRequest !== undefined &&
          message.senderId === thread?.memberId && {
            label: t("actions.createRequest"),
            icon: "construct-outline",
            onPress: () => createRequest(message),
          },
        message.text !== "" && {
          label: t("actions.copy"),
          icon: "copy-outline",
          onPress: () => copyText(message.text, t("actions.copied")),
        },
        ...linkActions.slice(0, MAX_LINK_ACTION_COUNT),
        deliveryStatus === null && {
          label: t("actions.report"),
          icon: "flag-outline",
          isDestructive: true,
          requiresNetwork: true,
          onPress: handlers.onReport,
        },
        deliveryStatus === "failed" && {
          label: t("actions.discard"),
          icon: "trash-outline",
          isDestructive: true,
          // Offline, the write may still be queued and would go out after the reconnect.
          requiresNetwork: true,
          onPress: handlers.onDiscard,
        },
      ]}
    />
  );
}
