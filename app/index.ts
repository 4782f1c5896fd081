import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { App } from "./src/App";
import { createFirebaseClient } from "./src/services/createFirebaseClient";
import { createPhoneServices } from "./src/services/createPhoneServices";

function requireSetting(name: string, value: string | undefined): string {
  if (!value)
    throw new Error(`EXPO_PUBLIC_${name} was not set when the app was built; see app/.env.example`);
  return value;
}

// Expo inlines a variable only where `process.env.EXPO_PUBLIC_…` is written out in full.
const projectId = requireSetting(
  "FIREBASE_PROJECT_ID",
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
);

// app.config.ts hands the keys to the native map, which would otherwise crash on the first address.
if (Platform.OS === "ios")
  requireSetting("GOOGLE_MAPS_IOS_API_KEY", process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY);
else
  requireSetting(
    "GOOGLE_MAPS_ANDROID_API_KEY",
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
  );

const firebase = createFirebaseClient({
  projectId,
  apiKey: requireSetting("FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  appId: requireSetting("FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
});

const services = createPhoneServices(firebase, {
  functionsUrl: `https://${firebase.functions.region}-${projectId}.cloudfunctions.net`,
  links: {
    privacyPolicyUrl: requireSetting(
      "PRIVACY_POLICY_URL",
      process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    ),
    supportUrl: requireSetting("SUPPORT_URL", process.env.EXPO_PUBLIC_SUPPORT_URL),
  },
});

registerRootComponent(() => createElement(App, { services }));
