import type { ExpoConfig } from "expo/config";

const BUNDLE_IDENTIFIER = "com.commonkeep.app";

const config: ExpoConfig = {
  name: "Commonkeep",
  slug: "commonkeep",
  scheme: "commonkeep",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    // Lets an emergency push break through a Focus mode.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#14432F" },
    // The offline mirror holds other people's data and must not be copied to a cloud backup.
    allowBackup: false,
    // Libraries declare these, but the system photo picker and calendar editor need none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // expo-network needs this only for the IP address, which the app does not read.
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  plugins: [
    // Before Android 10 (API 29), the camera needs a storage permission.
    ["expo-build-properties", { android: { minSdkVersion: 29 } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 112,
        backgroundColor: "#FBF7EE",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#0B1220" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Commonkeep uses the camera so you can show what needs fixing.",
        photosPermission:
          "Commonkeep lets you attach photos to requests, messages and inspections.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: "#15773A", defaultChannel: "updates" },
    ],
    [
      "expo-calendar",
      {
        // Only iOS 16 asks for this; from iOS 17 on, the event editor needs no permission.
        calendarPermission: "Commonkeep adds the community events you choose to your calendar.",
        // Together these omit the full-access and write-only descriptions of iOS 17.
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    "@react-native-community/datetimepicker",
  ],
};

export default config;
