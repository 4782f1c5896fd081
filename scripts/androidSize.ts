import { readFile, stat } from "node:fs/promises";
import { resolveFromRoot } from "./paths";

const BYTECODE_LIMIT_BYTES = 6_400_000;
const MAX_TOTAL_BYTES = 8_800_000;

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string }[] } };
}

interface ExportSize {
  codeBytes: number;
  /** The code and the assets. */
  totalBytes: number;
}

export async function measureAndroidExport(): Promise<ExportSize> {
  const { fileMetadata } = JSON.parse(
    await readFile(resolveFromRoot("app/dist/metadata.json"), "utf8"),
  ) as ExportMetadata;
  const { bundle, assets } = fileMetadata.android;
  const filePaths = [bundle, ...new Set(assets.map((asset) => asset.path))];
  const sizes = await Promise.all(
    filePaths.map(async (filePath) => (await stat(resolveFromRoot("app/dist", filePath))).size),
  );
  const [codeBytes = 0] = sizes;
  return { codeBytes, totalBytes: sizes.reduce((sum, size) => sum + size, 0) };
}

/** Returns one message per budget that an export compiled to bytecode exceeds. */
export function checkAndroidSize({ codeBytes, totalBytes }: ExportSize): string[] {
  const problems: string[] = [];
  if (codeBytes >= BYTECODE_LIMIT_BYTES)
    problems.push(
      `The Android bytecode is ${codeBytes} bytes; expected below ${BYTECODE_LIMIT_BYTES}.`,
    );
  if (totalBytes > MAX_TOTAL_BYTES)
    problems.push(
      `The Android export is ${totalBytes} bytes; expected at most ${MAX_TOTAL_BYTES}.`,
    );
  return problems;
}
