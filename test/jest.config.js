const path = require("node:path");

/** Packages that ship only ES modules or Flow, which Babel must transform. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@firebase/firestore/dist/.+\\.rn\\.js",
  "superjson",
  "copy-anything",
  "is-what",
  "react-error-boundary",
  "standard-navigation",
];

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: path.join(__dirname, ".."),
    roots: ["<rootDir>/test", "<rootDir>/app/src"],
    testMatch: ["<rootDir>/test/(screens|acceptance)/**/*.test.ts?(x)"],
    testPathIgnorePatterns: platform === "android" ? [] : ["\\.android\\.test\\."],
    testEnvironment: "node",
    testEnvironmentOptions: { customExportConditions: ["node", "require", "react-native"] },
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/jestSetup.js"],
  };
}

// Firebase needs Node's fetch here, which Expo would otherwise replace with its native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  maxWorkers: 2,
  workerIdleMemoryLimit: "1500MB",
  testTimeout: 180_000,
};
