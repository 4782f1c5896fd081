import { Platform } from "react-native";

const mockRegisterRootComponent = jest.fn();

jest.mock("expo", () => ({ registerRootComponent: mockRegisterRootComponent }));
jest.mock("@commonkeep/app/src/App", () => ({}));
jest.mock("@commonkeep/app/src/services/createPhoneServices", () => ({
  createPhoneServices: jest.fn(),
}));
jest.mock("@commonkeep/app/src/services/createFirebaseClient", () => ({
  createFirebaseClient: () => ({ functions: { region: "us-central1" } }),
}));

const SETTING_NAMES = [
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  `EXPO_PUBLIC_GOOGLE_MAPS_${Platform.OS.toUpperCase()}_API_KEY`,
  "EXPO_PUBLIC_PRIVACY_POLICY_URL",
  "EXPO_PUBLIC_SUPPORT_URL",
];

function loadEntry() {
  jest.isolateModules(() => void jest.requireActual("@commonkeep/app/index"));
}

beforeEach(() => {
  for (const name of SETTING_NAMES) process.env[name] = "value";
});

it("registers the app when every setting is present", () => {
  loadEntry();

  expect(mockRegisterRootComponent).toHaveBeenCalled();
});

it.each(SETTING_NAMES)("refuses to start without %s and names it", (name) => {
  process.env[name] = "";

  expect(loadEntry).toThrow(`${name} was not set when the app was built`);
});
