import path from "node:path"

import { AndroidConfig, withDangerousMod, type ConfigPlugin } from "expo/config-plugins"

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest

const PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
]

/** Blocks the network, and gives it back only to the build types that load code from Metro. */
const withDebugNetwork: ConfigPlugin = config =>
  withDangerousMod(AndroidConfig.Permissions.withBlockedPermissions(config, PERMISSIONS), [
    "android",
    async mod => {
      for (const buildType of ["debug", "debugOptimized"]) {
        const folder = path.join(mod.modRequest.platformProjectRoot, "app/src", buildType)
        const file = path.join(folder, "AndroidManifest.xml")
        const overlay = await readAndroidManifestAsync(file)
        overlay.manifest["uses-permission"] = PERMISSIONS.map(name => ({
          $: { "android:name": name, "tools:node": "replace" },
        }))
        await writeAndroidManifestAsync(file, overlay)
      }
      return mod
    },
  ])

export default withDebugNetwork
