import type { ExpoConfig } from "expo/config"

import { version } from "./package.json"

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
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-monochrome.png",
      backgroundColor: "#2f62dd",
    },
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-localization",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#1f1f24" },
      },
    ],
  ],
  experiments: { reactCompiler: true },
}

export default config
