import path from "node:path"

import { AndroidConfig, XML } from "expo/config-plugins"

import { imagesIn, textOf } from "./files"
import { manifestOf, mergedPermissions } from "./permissions"

export async function readAndroid(project: string): Promise<Record<string, unknown>> {
  const app = path.join(project, "app")
  const resources = path.join(app, "src/main/res")
  const gradle = textOf(app, "build.gradle")
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await manifestOf(app)).$
  const rulesFile = `${application["android:dataExtractionRules"]?.slice(1)}.xml`
  const rulesXml = await XML.parseXMLAsync(textOf(resources, rulesFile))
  const rules = rulesXml?.["data-extraction-rules"] as XML.XMLObject | undefined
  return {
    identifiers: {
      name: /"app_name">(.*)</.exec(textOf(resources, "values/strings.xml"))?.[1],
      id: /applicationId '(.*)'/.exec(gradle)?.[1],
      version: /versionName "(.*)"/.exec(gradle)?.[1],
    },
    icons: ["mipmap-xxxhdpi", "drawable-xxxhdpi"].flatMap(folder => imagesIn(resources, folder)),
    permissions: await mergedPermissions(app),
    allowBackup: application["android:allowBackup"],
    cloudBackup: structuredClone(rules?.["cloud-backup"]),
    deviceTransfer: structuredClone(rules?.["device-transfer"]),
  }
}
