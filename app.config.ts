import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = process.env.FONDLY_APP_ID || "app.fondly.journal";
const API_URL = process.env.FONDLY_API_URL || "http://localhost:3000";
const PASSKEY_DOMAIN = process.env.FONDLY_PASSKEY_DOMAIN || new URL(API_URL).hostname;
const ANDROID_MAPS_KEY = process.env.FONDLY_ANDROID_MAPS_KEY;

const cameraPermission = "Fondly uses the camera when you take a photo or video for your journal.";
const microphonePermission =
  "Fondly uses the microphone when you record a video or your own Rescue Call message.";
const photosPermission = "Fondly adds the photos and videos you choose to your journal.";
const faceIDPermission = "Fondly uses Face ID to unlock your Vault and your journal.";
const locationWhenInUsePermission = "Fondly uses your location when you ask it to fill in an address.";

const RINGTONE_PATHS = ["marimba", "chimes", "classic", "pulse"].map(
  (name) => `./assets/audio/ring_${name}.wav`,
);

const config: ExpoConfig = {
  name: "Fondly",
  slug: "fondly",
  scheme: "fondly",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: [`webcredentials:${PASSKEY_DOMAIN}`],
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    // An iPhone stays upright. An iPad rotates freely, which split view requires.
    infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Declared by the project template or by libraries, for features that the app does not use.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one runs after expo-notifications has added the entitlement.
    "./plugins/without-push-entitlement",
    "./plugins/without-ml-kit-telemetry",
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 200,
        backgroundColor: "#FAF6F2",
        dark: { backgroundColor: "#131118" },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: "#DE6CAE", sounds: RINGTONE_PATHS },
    ],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ["expo-image-picker", { photosPermission, cameraPermission, microphonePermission }],
    ["expo-local-authentication", { faceIDPermission }],
    ["expo-secure-store", { faceIDPermission }],
    [
      "expo-location",
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: API_URL, hasAndroidMapsKey: !!ANDROID_MAPS_KEY },
};

export default config;
