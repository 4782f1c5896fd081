import { readdir, readFile } from "node:fs/promises";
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

/** Inspects the built bundles and returns one message per problem. */
export async function checkRelease(): Promise<string[]> {
  const filePaths = (await Promise.all(OUTPUT_DIRECTORIES.map(listFiles))).flat();
  return (await Promise.all(filePaths.map(findDevContent))).flat();
}
