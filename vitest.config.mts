import { defineConfig } from "vitest/config";

const emulatorTimeouts = { testTimeout: 90_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: 2,
    silent: "passed-only",
    projects: [
      { test: { name: "domain", include: ["domain/**/*.test.ts"], testTimeout: 30_000 } },
      { test: { name: "release", include: ["test/release/**/*.test.ts"], hookTimeout: 120_000 } },
      // Some rules tests listen, and test/support/jestSetup.js explains why those need a retry.
      {
        test: {
          name: "rules",
          include: ["test/rules/**/*.test.ts"],
          retry: 1,
          ...emulatorTimeouts,
        },
      },
      {
        test: {
          name: "server",
          include: ["test/server/**/*.test.ts"],
          setupFiles: ["test/server/setup.ts"],
          ...emulatorTimeouts,
        },
      },
      { test: { name: "browser", include: ["test/browser/**/*.test.ts"], ...emulatorTimeouts } },
    ],
  },
});
