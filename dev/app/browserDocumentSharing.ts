import type { DocumentSharing } from "@commonkeep/app/src/services/types";

function createFileUrl(content: string, type: string): string {
  return URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));
}

async function openInNewTab(html: string): Promise<void> {
  open(createFileUrl(html, "text/html"));
}

/** Opens documents in a new tab, from which the browser can print them, and downloads CSV files. */
export const browserDocumentSharing: DocumentSharing = {
  printHtml: openInNewTab,
  sharePdf: (_fileName, html) => openInNewTab(html),
  async shareCsv(fileName, csv) {
    Object.assign(document.createElement("a"), {
      href: createFileUrl(csv, "text/csv"),
      download: fileName,
    }).click();
  },
};
