import { App } from "@commonkeep/app/src/App";
import { createServerMediaStore } from "@commonkeep/app/src/services/createServerMediaStore";
import type { AppServices } from "@commonkeep/app/src/services/types";
import { registerRootComponent } from "expo";
import { browserSessionPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { createElement, useEffect, useState } from "react";
import { TEST_PASSWORD } from "../logins";
import { DEV_LINKS, DEV_PORTS } from "../settings";
import { browserCalendar } from "./browserCalendar";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserDocumentSharing } from "./browserDocumentSharing";
import { BrowserMapView } from "./BrowserMapView";
import { browserNetworkMonitor } from "./browserNetworkMonitor";
import { browserPhotoPicker } from "./browserPhotoPicker";
import { browserPushRegistrar } from "./browserPushRegistrar";
import { connectEmulators } from "./connectEmulators";
import { DevApp } from "./DevApp";

/** The screenshot script sets this before the page loads. */
const { screenshotSettings } = window as {
  screenshotSettings?: { ports: typeof DEV_PORTS; email: string | null };
};

// Each browser tab keeps its own sign-in, so that several roles can be open side by side.
const { firebase, functionsUrl, documentsUrl } = connectEmulators(
  location.hostname === "localhost" ? "127.0.0.1" : location.hostname,
  screenshotSettings?.ports ?? DEV_PORTS,
  browserSessionPersistence,
);

const services: AppServices = {
  firebase,
  links: DEV_LINKS,
  network: browserNetworkMonitor,
  mediaStore: createServerMediaStore(firebase, functionsUrl),
  photoPicker: browserPhotoPicker,
  pushRegistrar: browserPushRegistrar,
  documentSharing: browserDocumentSharing,
  calendar: browserCalendar,
  setNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  },
  MapView: BrowserMapView,
  DateTimePicker: BrowserDateTimePicker,
};

// A text field draws its own focus ring, as on the phone.
document.head.insertAdjacentHTML("beforeend", "<style>input, textarea { outline: none }</style>");
document
  .querySelector("meta[name=viewport]")
  ?.setAttribute("content", "width=device-width, initial-scale=1, viewport-fit=cover");

/** Signs in before the first render, so that the page's URL opens as a deep link. */
function ScreenshotApp({ email }: { email: string | null }) {
  const [isReady, setIsReady] = useState(email === null);
  useEffect(() => {
    if (email)
      void signInWithEmailAndPassword(firebase.auth, email, TEST_PASSWORD).then(() =>
        setIsReady(true),
      );
  }, [email]);
  return isReady ? createElement(App, { services }) : null;
}

registerRootComponent(() =>
  screenshotSettings
    ? createElement(ScreenshotApp, screenshotSettings)
    : createElement(DevApp, { services, documentsUrl }),
);
