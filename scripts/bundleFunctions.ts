import { build } from "esbuild";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { resolveFromRoot } from "./paths";

/** Firebase provides the first two; the others hold native code or data files. */
const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions", "geo-tz", "sharp"];

async function readInstalledVersion(packageName: string): Promise<string> {
  const manifest = await readFile(
    resolveFromRoot("node_modules", packageName, "package.json"),
    "utf8",
  );
  return (JSON.parse(manifest) as { version: string }).version;
}

/** Bundles the functions entry `entryPath` into a deployable package in `outputDirectory`. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, "bundle.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    external: EXTERNAL_PACKAGES,
    logLevel: "error",
  });
  const versions = await Promise.all(EXTERNAL_PACKAGES.map(readInstalledVersion));
  const manifest = {
    name: "commonkeep-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name, index) => [name, versions[index]]),
    ),
  };
  await writeFile(
    path.join(outputDirectory, "package.json"),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  await writeFile(
    path.join(outputDirectory, "index.js"),
    'module.exports = require("./bundle.js").default;\n',
  );
}
