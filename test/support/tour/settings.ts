import { readFileSync } from "node:fs"

import { BACKUP_PASSWORD } from "../../../dev/secrets"
import { fileOf, type Leg } from "./guide"

export const settingsLegs: Leg[] = [
  {
    name: "settings",
    routes: ["Settings", "Country", "UsageLog"],
    isFresh: true,
    async walk(guide, app) {
      await guide.open("Settings")
      await guide.screen("Settings")
      await guide.screen("Country", /^United States/)
      await guide.screen("Usage log", "Back", "View the log")
      await guide.peek("Erase everything", "Back", "Erase everything")
      await guide.peek("Make a backup", "Back up now")
      await app.toggle(/^App lock/).click()
      await guide.peek("Choose a PIN")
    },
  },
  {
    name: "backup and restore",
    routes: [],
    async walk(guide, app) {
      await guide.open("Settings")
      await guide.sheet("Enter the PIN", "Back up now")
      await app.enterPin()
      await guide.fill({ Password: BACKUP_PASSWORD, "Repeat the password": BACKUP_PASSWORD })
      await guide.sheet("Choose a backup password")
      await guide.sheet("The backup is ready", "Back up", "Dismiss")
      const saving = app.page.waitForEvent("download")
      await guide.tap("Save to device")
      const backup = readFileSync(await (await saving).path())

      await app.run("uninstall")
      await app.restart()
      await app.pick("Restore", fileOf("notes.json", "[]"))
      await app.button("OK").waitFor()
      await guide.peek("Nothing was restored")
      await app.pick("Restore", fileOf("backup.json", backup))
      await guide.fill({ "Backup password": BACKUP_PASSWORD })
      await guide.sheet("The backup's password")
      await guide.tap("Open backup")
      await app.button("Replace everything").waitFor()
      await guide.sheet("Restore this backup")
      await guide.tap("Replace everything")
      await app.button("Forgot PIN?").waitFor()
      await guide.sheet("Backup restored")
    },
  },
  {
    name: "the lock and unreadable data",
    routes: [],
    async walk(guide, app) {
      await app.seed({ settings: { appLock: true } })
      await app.heading("Pocketfold is locked").waitFor()
      await guide.screen("Lock screen")
      await guide.screen("Forgot the PIN", "Forgot PIN?")
      await app.run("writeStorage", { "head/1": "damaged", "head/2": "damaged" })
      await app.restart()
      await app.heading("Your data didn’t open").waitFor()
      await guide.screen("Unreadable data")
    },
  },
]
