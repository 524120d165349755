import type { ExpoConfig } from "expo/config"
import { withEntitlementsPlist } from "expo/config-plugins"

import { version } from "./package.json"
import mavenPermissions from "./plugins/mavenPermissions.json"

// The stores want a number that rises with every upload: 1.2.3 is 1002003.
const buildNumber = version.split(".").reduce((number, part) => number * 1000 + Number(part), 0)

const faceIDPermission = "Pocketfold uses Face ID to unlock the app."

// The template and libraries declare these for features that the app doesn't use.
const unusedPermissions = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  ...mavenPermissions["com.android.installreferrer:installreferrer"],
  ...mavenPermissions["com.google.firebase:firebase-messaging"],
  ...mavenPermissions["me.leolin:ShortcutBadger"],
]

const config: ExpoConfig = {
  name: "Pocketfold",
  slug: "pocketfold",
  version,
  platforms: ["android", "ios"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.pocketfold",
    buildNumber: String(buildNumber),
    supportsTablet: true,
  },
  android: {
    package: "app.pocketfold",
    versionCode: buildNumber,
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: unusedPermissions,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: "#2f62dd",
    },
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    [
      "expo-image-picker",
      {
        cameraPermission: "Pocketfold uses the camera to photograph documents for your vault.",
        photosPermission: "Pocketfold adds the photos that you choose to your vault.",
        microphonePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission }],
    // The app is in English, so a phone set to Arabic or Hebrew must not mirror it.
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/icon-notification.png", color: "#2f62dd" }],
    ["expo-secure-store", { faceIDPermission, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#1f1f24" },
      },
    ],
    "react-native-quick-crypto",
    "./plugins/withDebugNetwork.ts",
    "./plugins/withoutSystemBackup.ts",
  ],
  experiments: { reactCompiler: true },
}

// Reminders are local, so the push entitlement that expo-notifications adds is taken out again.
export default withEntitlementsPlist(config, entitled => {
  delete entitled.modResults["aps-environment"]
  return entitled
})
