import { expect, it, vi } from "vitest";

const loadedPackages = vi.hoisted((): string[] => []);

vi.mock("sharp", () => recordLoad("sharp"));
vi.mock("geo-tz", () => recordLoad("geo-tz"));
vi.mock("ai", () => recordLoad("ai"));
vi.mock("@ai-sdk/openai-compatible", () => recordLoad("@ai-sdk/openai-compatible"));

function recordLoad(packageName: string) {
  loadedPackages.push(packageName);
  return {};
}

it("the production entry loads no image, time zone or model package", async () => {
  const { default: functions } = await import("@commonkeep/functions/index");

  expect(functions).toHaveProperty("runOperation");
  expect(loadedPackages).toEqual([]);
});
