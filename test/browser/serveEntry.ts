import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { build, preview } from "vite";

/** Builds the page in `rootDirectory`, without any `.env` file, and serves it on a free loopback port. */
export async function serveEntry(rootDirectory: string, define: Record<string, unknown> = {}) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "commonkeep-console-"));
  const config = {
    configFile: false,
    envDir: false,
    logLevel: "error",
    root: rootDirectory,
    define,
    build: { outDir: outputDirectory, minify: false },
    preview: { host: "127.0.0.1", port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
