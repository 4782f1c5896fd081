import { App } from "@commonkeep/app/src/App";
import { createServerMediaStore } from "@commonkeep/app/src/services/createServerMediaStore";
import { setPhoneTheme } from "@commonkeep/app/src/services/setPhoneTheme";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import { signInWithEmailAndPassword } from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { Linking } from "react-native";
import { createFakeCalendar } from "../fakes/fakeCalendar";
import {
  createFakeDocumentSharing,
  createFakeNetworkMonitor,
  FakeDateTimePicker,
  FakeMapView,
} from "../fakes/fakeDeviceServices";
import { createFakePhotoPicker } from "../fakes/fakePhotoPicker";
import { createFakePushRegistrar } from "../fakes/fakePushRegistrar";
import { connectClient, createAuthAccount, TEST_PASSWORD } from "./connectClient";
import { connectTestServer, type Caller } from "./testServer";

/** The project that the Functions emulator serves: its triggers fire, and all screen tests share its data. */
export const server = connectTestServer(process.env.GCLOUD_PROJECT);

interface RenderOptions {
  /** The deep link that starts the app: `requests/${id}`. */
  path?: string;
  /** Starts without a network. */
  isOffline?: boolean;
  /** Replaces fakes. */
  services?: object;
}

let closeCurrentApp: (() => Promise<void>) | undefined;

export async function closeApp() {
  await closeCurrentApp?.();
  closeCurrentApp = undefined;
}

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
});
afterAll(() => server.disconnect());

/**
 * Starts the real app, signed in as `user` or signed out. A second call in one test is a restart on
 * the same phone: it closes the running app and keeps AsyncStorage.
 */
export async function renderApp(
  user: Caller | null,
  { path, isOffline = false, services: overrides }: RenderOptions = {},
) {
  await closeApp();
  const firebase = connectClient();
  if (user) {
    await createAuthAccount(server, user);
    await signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);
  }
  if (isOffline) await disableNetwork(firebase.firestore);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(path ? `commonkeep://${path}` : null);

  const services = {
    firebase,
    links: {
      privacyPolicyUrl: "https://example.com/privacy",
      supportUrl: "https://example.com/support",
    },
    network: createFakeNetworkMonitor(!isOffline),
    mediaStore: createServerMediaStore(firebase, firebase.functionsUrl),
    photoPicker: createFakePhotoPicker(),
    pushRegistrar: createFakePushRegistrar(),
    documentSharing: createFakeDocumentSharing(),
    calendar: createFakeCalendar(),
    setNativeTheme: setPhoneTheme,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
  const view = render(<App services={services} />);
  closeCurrentApp = async () => {
    view.unmount();
    await firebase.disconnect();
  };

  return {
    services,
    async setOffline(value: boolean) {
      await (value ? disableNetwork : enableNetwork)(firebase.firestore);
      await act(async () => services.network.setConnected(!value));
    },
  };
}
