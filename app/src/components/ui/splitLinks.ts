import { Autolinker } from "autolinker";

export interface TextSegment {
  text: string;
  /** Set for a web address, an e-mail address or a phone number. */
  url?: string;
}

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Splits `text` at its links. The segments joined together are `text` again. */
export function splitLinks(text: string): TextSegment[] {
  // Autolinker parses HTML and would skip whatever looks like a tag; a space keeps every offset.
  const matches = Autolinker.parse(text.replace(/[<>]/g, " "), {});
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of matches) {
    const url = match.getAnchorHref();
    if (!OPENABLE_URL_PATTERN.test(url)) continue;
    const start = match.getOffset();
    const end = start + match.getMatchedText().length;
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text);
}
