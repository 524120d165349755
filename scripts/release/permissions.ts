import { XML, type AndroidConfig } from "expo/config-plugins"

import mavenPermissions from "../../plugins/mavenPermissions.json"
import { textOf } from "./files"
import { linkedAndroidProjects } from "./generate"

type Declaration = AndroidConfig.Manifest.ManifestUsesPermission["$"]

export async function manifestOf(project: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const text = textOf(project, "src/main/AndroidManifest.xml") || "<manifest/>"
  return (await XML.parseXMLAsync(text)) as AndroidConfig.Manifest.AndroidManifest
}

async function declaredBy(project: string): Promise<Declaration[]> {
  const { manifest } = await manifestOf(project)
  // Only Gradle fetches Maven libraries, so what they declare comes from a table.
  const gradle = textOf(project, "build.gradle") + textOf(project, "build.gradle.kts")
  return [
    ...(manifest["uses-permission"] ?? []).map(({ $ }) => $),
    ...(manifest["uses-permission-sdk-23"] ?? []).map(({ $ }) => $),
    ...Object.entries(mavenPermissions)
      .flatMap(([library, names]) => (gradle.includes(library) ? names : []))
      .map(name => ({ "android:name": name })),
  ]
}

/** What the manifest merger gives a release: all that anyone declares, less what the app removes. */
export async function mergedPermissions(app: string): Promise<string[]> {
  const [own, ...ofLibraries] = await Promise.all([app, ...linkedAndroidProjects()].map(declaredBy))
  const names = new Set([...own, ...ofLibraries.flat()].map(entry => entry["android:name"]))
  for (const entry of own) if (entry["tools:node"] === "remove") names.delete(entry["android:name"])
  return [...names].sort()
}
