import type { Message, MessagePreview } from "./documents";

const MAX_PREVIEW_LENGTH = 140;

/** Returns the one-line form of `message` for thread lists and notifications. */
export function buildMessagePreview(message: Message): MessagePreview {
  const { id, senderId, photoKeys, createdAt } = message;
  const characters = Array.from(message.text.trim().replace(/\s+/g, " "));
  const ellipsis = characters.length > MAX_PREVIEW_LENGTH ? "…" : "";
  const text = characters.slice(0, MAX_PREVIEW_LENGTH).join("") + ellipsis;
  return { id, senderId, text, photoCount: photoKeys.length, createdAt };
}
