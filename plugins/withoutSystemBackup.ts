import path from "node:path"

import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins"

const RULES = "data_extraction_rules"
const DOMAINS = ["root", "file", "database", "sharedpref", "external"]

// From Android 12, `allowBackup: false` no longer stops the transfer to a new phone.
const withRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    "android",
    async mod => {
      const everything = { exclude: DOMAINS.map(domain => ({ $: { domain, path: "." } })) }
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": everything, "device-transfer": everything },
        },
      })
      return mod
    },
  ])

const withRulesInManifest: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$["android:dataExtractionRules"] = `@xml/${RULES}`
    return mod
  })

// iOS has no setting for this: each folder is marked, at every launch.
const MARK_FOLDERS = `    for folder in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var url = try? FileManager.default.url(for: folder, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }`

const withFoldersMarked: ConfigPlugin = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-system-backup",
      src: mod.modResults.contents,
      newSrc: MARK_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents
    return mod
  })

/** The owner's own backup file is the only way that data leaves the phone. */
const withoutSystemBackup: ConfigPlugin = config =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withFoldersMarked])

export default withoutSystemBackup
