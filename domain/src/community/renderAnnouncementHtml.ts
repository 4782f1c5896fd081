import { escape } from "html-escaper";
import { buildJoinLink, formatInviteCode } from "../organizations/inviteCodes";
import { renderQrCode } from "../organizations/renderQrCode";

interface AnnouncementNotice {
  organizationName: string;
  title: string;
  body: string;
  byline: string;
  joinHeading: string;
  joinInstructions: string;
  inviteCode: string;
}

const STYLES = `
  @page { margin: 40pt; }
  body { margin: 0; color: #111827; font: 14pt/1.5 -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 3pt solid #15773A; color: #15773A; font-weight: 700; }
  article { margin: 24pt 0; }
h1 { margin: 0 0 6pt; font-size: 2em; line-height: 1.15; }
h1, .body { unicode-bidi: plaintext; }
  h2 { margin: 0; font-size: 15pt; }
  p { margin: 4pt 0; }
  .byline { color: #586173; font-size: 11pt; }
  .body { margin: 1.2em 0 0; white-space: pre-wrap; }
  footer { display: flex; align-items: center; padding: 14pt; border: 1pt solid #868F9D; border-radius: 12pt; font-size: 12pt; break-inside: avoid; }
  footer svg { flex: none; width: 110pt; height: 110pt; margin-right: 16pt; }
  .code { font: 700 20pt Menlo, monospace; letter-spacing: 1pt; }`;

const FONT_SIZES_PT = [22, 18, 15, 13];
const MIN_FONT_SIZE_PT = 12;
/** The space for the title and the body on a Letter page that also holds the header and the footer. */
const TEXT_WIDTH_PT = 510;
const TEXT_HEIGHT_PT = 420;
const CHARACTER_WIDTH_EM = 0.5;

function estimateLineCount(text: string, fontSizePt: number): number {
  const lineLength = TEXT_WIDTH_PT / (fontSizePt * CHARACTER_WIDTH_EM);
  return text
    .split("\n")
    .reduce((count, paragraph) => count + Math.max(Math.ceil(paragraph.length / lineLength), 1), 0);
}

/** Returns the largest size at which the notice is likely to fit one page. The factors are those of `STYLES`. */
function chooseFontSize({ title, body }: AnnouncementNotice): number {
  const estimateHeight = (size: number) =>
    estimateLineCount(title, size * 2) * size * 2 * 1.15 +
    estimateLineCount(body, size) * size * 1.5;
  return FONT_SIZES_PT.find((size) => estimateHeight(size) <= TEXT_HEIGHT_PT) ?? MIN_FONT_SIZE_PT;
}

/** Returns a printable page for a notice board: the announcement, and the QR code that joins the community. */
export function renderAnnouncementHtml(notice: AnnouncementNotice): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escape(notice.title)}</title><style>${STYLES}</style></head>
<body>
  <header>${escape(notice.organizationName)}</header>
  <article style="font-size: ${chooseFontSize(notice)}pt">
<h1>${escape(notice.title)}</h1>
  <p class="byline">${escape(notice.byline)}</p>
  <p class="body">${escape(notice.body)}</p>
</article>
  <footer>
    ${renderQrCode(buildJoinLink(notice.inviteCode))}
    <div>
      <h2>${escape(notice.joinHeading)}</h2>
      <p>${escape(notice.joinInstructions)}</p>
      <p class="code">${escape(formatInviteCode(notice.inviteCode))}</p>
    </div>
  </footer>
</body>
</html>`;
}
