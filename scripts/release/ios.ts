import { readFileSync } from "node:fs"
import path from "node:path"

import plist from "@expo/plist"
import { getConfig } from "expo/config"

import { imagesIn, textOf } from "./files"

const PNG_WITHOUT_ALPHA = 2

function describePng(file: string): object {
  const header = readFileSync(file)
  const [width, height] = [header.readUInt32BE(16), header.readUInt32BE(20)]
  return { width, height, isOpaque: header[25] === PNG_WITHOUT_ALPHA }
}

export function readIos(project: string): Record<string, unknown> {
  const app = path.join(project, "Pocketfold")
  const info: Record<string, string> = plist.parse(textOf(app, "Info.plist"))
  const xcodeProject = textOf(`${app}.xcodeproj`, "project.pbxproj")
  const iconSet = path.join(app, "Images.xcassets/AppIcon.appiconset")
  // A build phase of the development client takes its own text out of a release.
  const isStripped = (text: string): boolean =>
    text.includes("Expo Dev Launcher") && xcodeProject.includes("Strip Local Network Keys")
  return {
    identifiers: {
      name: info.CFBundleDisplayName,
      id: /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]*)/.exec(xcodeProject)?.[1],
      version: info.CFBundleShortVersionString,
    },
    icons: {
      // With no source, a blank icon is generated.
      source: getConfig(path.dirname(project)).exp.icon,
      app: imagesIn(iconSet).map(name => describePng(path.join(iconSet, name))),
      splash: imagesIn(app, "Images.xcassets/SplashScreenLogo.imageset"),
    },
    permissionTexts: Object.fromEntries(
      Object.entries(info).filter(
        ([key, text]) => key.endsWith("UsageDescription") && !isStripped(text)
      )
    ),
    entitlements: Object.keys(plist.parse(textOf(app, "Pocketfold.entitlements"))),
    backgroundModes: info.UIBackgroundModes ?? [],
    sharesDocumentsFolder: Boolean(info.UIFileSharingEnabled),
    isExcludedFromBackup: textOf(app, "AppDelegate.swift").includes("isExcludedFromBackup = true"),
  }
}
