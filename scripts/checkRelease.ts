import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { resolveFromRoot } from "./paths";

const OUTPUT_DIRECTORIES = ["app/dist", "functions/dist", "admin/dist"];

/** Text that only stand-ins, test logins and emulator connections contain. */
const DEV_MARKERS = [
  "demo-commonkeep",
  "devSettings",
  "devPayouts",
  "devPushes",
  "maya@example.com",
  "admin@example.com",
  "Bearer owner",
  "Dev menu",
  "127.0.0.1:9099",
  "127.0.0.1:8080",
  "127.0.0.1:5001",
];

/** Matches a source path in one of the directories that a release must not include. */
const TOOLING_SOURCE_PATTERN = /^(\/|(\.\.\/)*)(dev|test|bench|scripts)\//;

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string }[] } };
}

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(resolveFromRoot(directory), {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Returns the sources of a bundle: those in its source map, or those that esbuild names in comments. */
function listSourcePaths(filePath: string, content: string): string[] {
  if (filePath.endsWith(".map")) return (JSON.parse(content) as { sources: string[] }).sources;
  return filePath.endsWith(".js") ? (content.match(/(?<=^\/\/ )\S+\.tsx?$/gm) ?? []) : [];
}

async function findDevContent(filePath: string): Promise<string[]> {
  const content = await readFile(filePath, "utf8");
  const markers = filePath.endsWith(".map")
    ? []
    : DEV_MARKERS.filter((marker) => content.includes(marker));
  const toolingSources = listSourcePaths(filePath, content).filter((source) =>
    TOOLING_SOURCE_PATTERN.test(source),
  );
  return [...markers, ...toolingSources].map((finding) => `${filePath} contains ${finding}`);
}

export async function describeAndroidSize(): Promise<string> {
  const { fileMetadata } = JSON.parse(
    await readFile(resolveFromRoot("app/dist/metadata.json"), "utf8"),
  ) as ExportMetadata;
  const { bundle, assets } = fileMetadata.android;
  const filePaths = [bundle, ...new Set(assets.map((asset) => asset.path))];
  const sizes = await Promise.all(
    filePaths.map(async (filePath) => (await stat(resolveFromRoot("app/dist", filePath))).size),
  );
  const [bundleBytes = 0] = sizes;
  const totalBytes = sizes.reduce((sum, size) => sum + size, 0);
  return `Android export: ${bundleBytes} bytes of code, ${totalBytes} bytes with assets.`;
}

/** Inspects the built bundles and returns one message per problem. */
export async function checkRelease(): Promise<string[]> {
  const filePaths = (await Promise.all(OUTPUT_DIRECTORIES.map(listFiles))).flat();
  return (await Promise.all(filePaths.map(findDevContent))).flat();
}
