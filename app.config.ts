import type { ExpoConfig } from "expo/config"
import { withEntitlementsPlist } from "expo/config-plugins"

import { version } from "./package.json"

// Only a development build, which loads its code from the bundler, may use the network.
const isDevelopment = process.env.APP_VARIANT === "development"

const faceIDPermission = "Pocketfold uses Face ID to unlock the app."

// The template and libraries declare these for features that the app doesn't use.
const unusedPermissions = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
]
const developmentPermissions = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
]

const config: ExpoConfig = {
  name: "Pocketfold",
  slug: "pocketfold",
  version,
  platforms: ["android", "ios"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.pocketfold", supportsTablet: true },
  android: {
    package: "app.pocketfold",
    allowBackup: false,
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [...unusedPermissions, ...(isDevelopment ? [] : developmentPermissions)],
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
    "expo-localization",
    ["expo-notifications", { icon: "./assets/icon-notification.png", color: "#2f62dd" }],
    ["expo-secure-store", { faceIDPermission }],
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
  ],
  experiments: { reactCompiler: true },
}

// Reminders are local, so the push entitlement that expo-notifications adds is taken out again.
export default withEntitlementsPlist(config, entitled => {
  delete entitled.modResults["aps-environment"]
  return entitled
})
