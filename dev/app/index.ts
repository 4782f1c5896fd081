import { createPhoneServices } from "@commonkeep/app/src/services/createPhoneServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { DEV_LINKS, DEV_PORTS } from "../settings";
import { connectEmulators } from "./connectEmulators";
import { createLocalMediaStore } from "./createLocalMediaStore";
import { DevApp } from "./DevApp";

// The emulators run on the machine that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";
const { firebase, functionsUrl, documentsUrl } = connectEmulators(host, DEV_PORTS);

const services = createPhoneServices(firebase, { functionsUrl, links: DEV_LINKS });
if (process.env.EXPO_PUBLIC_LOCAL_MEDIA) services.mediaStore = createLocalMediaStore();

registerRootComponent(() => createElement(DevApp, { services, documentsUrl }));
