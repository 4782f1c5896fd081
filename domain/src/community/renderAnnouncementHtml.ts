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
  h1 { margin: 24pt 0 4pt; font-size: 30pt; line-height: 1.15; }
  h2 { margin: 0; font-size: 15pt; }
  p { margin: 4pt 0; }
  .byline { color: #586173; font-size: 11pt; }
  .body { margin: 20pt 0 32pt; white-space: pre-wrap; }
  footer { display: flex; align-items: center; padding: 14pt; border: 1pt solid #868F9D; border-radius: 12pt; font-size: 12pt; break-inside: avoid; }
  footer svg { flex: none; width: 110pt; height: 110pt; margin-right: 16pt; }
  .code { font: 700 20pt Menlo, monospace; letter-spacing: 1pt; }`;

/** Returns a printable page for a notice board: the announcement, and the QR code that joins the community. */
export function renderAnnouncementHtml(notice: AnnouncementNotice): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escape(notice.title)}</title><style>${STYLES}</style></head>
<body>
  <header>${escape(notice.organizationName)}</header>
  <h1>${escape(notice.title)}</h1>
  <p class="byline">${escape(notice.byline)}</p>
  <p class="body">${escape(notice.body)}</p>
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
