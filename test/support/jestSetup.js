// Native modules have no implementation under Jest. These are their publishers' mocks, or equivalents.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
  createURL: (path) => `commonkeep://${path.replace(/^\//, "")}`,
}));

require("@testing-library/react-native").configure({ asyncUtilTimeout: 30_000 });

// The Firestore emulator occasionally corrupts a frame of a gRPC listener stream, which stalls that
// client for a minute. Phones use another transport. A retried test's first error is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });

// Updates arrive from real Firestore listeners at any time, so they cannot be wrapped in act().
const { console } = globalThis;
const logError = console.error;
console.error = (message, ...args) => {
  if (!String(message).includes("not wrapped in act(")) logError(message, ...args);
};
