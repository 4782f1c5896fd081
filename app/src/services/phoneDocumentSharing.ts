import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { DocumentSharing } from "./types";

const PAGE_MARGIN_POINTS = 40;
/** Applies on iOS, which ignores the CSS `@page` margin that Android uses. */
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName.replace(/[^\w .-]/g, "_"));
  if (file.exists) file.delete();
  return file;
}

export const phoneDocumentSharing: DocumentSharing = {
  async printHtml(html) {
    // iOS rejects when the user closes the print dialog, which is not a failure.
    await printAsync({ html, margins }).catch((error: unknown) => {
      if (!(error instanceof Error && error.message.includes("did not complete"))) throw error;
    });
  },

  async sharePdf(fileName, html) {
    const file = createCacheFile(fileName);
    await new File((await printToFileAsync({ html, margins })).uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async shareCsv(fileName, csv) {
    const file = createCacheFile(fileName);
    await file.write(csv);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};
