import { createExcerpt } from "../common/createExcerpt";
import type { Message, MessagePreview } from "./documents";

const MAX_PREVIEW_LENGTH = 140;

/** Returns the one-line form of `message` for thread lists and notifications. */
export function buildMessagePreview(message: Message): MessagePreview {
  const { id, senderId, photoKeys, createdAt } = message;
  const text = createExcerpt(message.text, MAX_PREVIEW_LENGTH);
  return { id, senderId, text, photoCount: photoKeys.length, createdAt };
}
