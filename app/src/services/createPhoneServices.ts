import type { FirebaseClient } from "../api/client";
import { createServerMediaStore } from "./createServerMediaStore";
import { phoneCalendar } from "./phoneCalendar";
import { PhoneDateTimePicker } from "./PhoneDateTimePicker";
import { phoneDocumentSharing } from "./phoneDocumentSharing";
import { PhoneMapView } from "./PhoneMapView";
import { phoneNetworkMonitor } from "./phoneNetworkMonitor";
import { phonePhotoPicker } from "./phonePhotoPicker";
import { phonePushRegistrar } from "./phonePushRegistrar";
import { setPhoneTheme } from "./setPhoneTheme";
import type { AppServices } from "./types";

interface PhoneSettings {
  links: AppServices["links"];
  /** The base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: string;
}

export function createPhoneServices(
  firebase: FirebaseClient,
  { links, functionsUrl }: PhoneSettings,
): AppServices {
  return {
    firebase,
    links,
    network: phoneNetworkMonitor,
    mediaStore: createServerMediaStore(firebase, functionsUrl),
    photoPicker: phonePhotoPicker,
    pushRegistrar: phonePushRegistrar,
    documentSharing: phoneDocumentSharing,
    calendar: phoneCalendar,
    setNativeTheme: setPhoneTheme,
    MapView: PhoneMapView,
    DateTimePicker: PhoneDateTimePicker,
  };
}
