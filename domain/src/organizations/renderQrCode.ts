import { encode, renderSVG } from "uqr";

/** `border` is the light margin, in modules, that scanners need. */
const QR_CODE_OPTIONS = { ecc: "M", border: 2 } as const;

/** Adjacent dark modules of one row. */
interface DarkRun {
  rowIndex: number;
  columnIndex: number;
  length: number;
}

/** Returns `text` as a black-on-white QR code in SVG markup, which scales to its container. */
export function renderQrCode(text: string): string {
  return renderSVG(text, QR_CODE_OPTIONS);
}

/** Returns `text` as the dark runs of a QR code that is `moduleCount` modules wide and high. */
export function encodeQrCode(text: string): { moduleCount: number; darkRuns: DarkRun[] } {
  const { size: moduleCount, data: rows } = encode(text, QR_CODE_OPTIONS);
  const darkRuns = rows.flatMap((row, rowIndex) =>
    row.flatMap((isDark, columnIndex) => {
      const isRunStart = isDark && !row[columnIndex - 1];
      if (!isRunStart) return [];
      // The margin ends every row with a light module.
      return { rowIndex, columnIndex, length: row.indexOf(false, columnIndex) - columnIndex };
    }),
  );
  return { moduleCount, darkRuns };
}
