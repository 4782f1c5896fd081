import { execFileSync } from "node:child_process";
import { beforeAll, expect, it } from "vitest";
import { resolveFromRoot } from "../../scripts/paths";

let infoPlist: Record<string, unknown>;
let androidPermissions: { $: Record<string, string> }[];

// Introspection runs the config plugins as `expo prebuild` does, and writes no files.
beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: resolveFromRoot("app"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidPermissions = android.manifest.manifest["uses-permission"];
});

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  return androidPermissions
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isRemoved)
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
    .sort();
}

it("describes only the calendar, camera and photo permissions on iOS", () => {
  const descriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(descriptionKeys.sort()).toEqual([
    "NSCalendarsUsageDescription",
    "NSCameraUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

it("declares only internet access and vibration in the app's Android manifest", () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual(["INTERNET", "VIBRATE"]);
});

it("removes the microphone and storage permissions that Android libraries declare", () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual(
    expect.arrayContaining(["RECORD_AUDIO", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]),
  );
});
