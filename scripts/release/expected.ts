import { version } from "../../package.json"

// A changed id is another app to the phone, which would leave the owner's data behind.
const identifiers = { name: "Pocketfold", id: "app.pocketfold", version }

const domains = ["root", "file", "database", "sharedpref", "external"]
const excludesEverything = [{ exclude: domains.map(domain => ({ $: { domain, path: "." } })) }]

const bundle = { hasAdapters: true, strayModules: [] }

/** What a release is. A change here is a change to what owners are promised. */
export const expected = {
  android: {
    identifiers,
    icons: [
      "ic_launcher.webp",
      "ic_launcher_foreground.webp",
      "ic_launcher_monochrome.webp",
      "ic_launcher_round.webp",
      "notification_icon.png",
      "splashscreen_logo.png",
    ],
    permissions: [
      "android.permission.CAMERA",
      "android.permission.DETECT_SCREEN_CAPTURE",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    allowBackup: "false",
    cloudBackup: excludesEverything,
    deviceTransfer: excludesEverything,
  },
  ios: {
    identifiers,
    icons: {
      source: "./assets/icon.png",
      app: [{ width: 1024, height: 1024, isOpaque: true }],
      splash: ["image.png", "image@2x.png", "image@3x.png"],
    },
    permissionTexts: {
      NSCameraUsageDescription:
        "Pocketfold uses the camera to photograph documents for your vault.",
      NSFaceIDUsageDescription: "Pocketfold uses Face ID to unlock the app.",
      NSPhotoLibraryUsageDescription: "Pocketfold adds the photos that you choose to your vault.",
    },
    entitlements: [],
    backgroundModes: [],
    sharesDocumentsFolder: false,
    isExcludedFromBackup: true,
  },
  bundles: { android: bundle, ios: bundle },
}
