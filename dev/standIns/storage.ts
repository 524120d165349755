import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import { HEAD_KEYS, PAGE_PREFIX } from "@/lib/records/head"

import { addCommand, addSwitch } from "../workbench/controls"
import { withPhoneLimits } from "./faultyStorage"

const section = "Failures"

/** IndexedDB, with no faults in the way. */
export const database = createAsyncStorage("pocketfold")

export const storage = withPhoneLimits(database, {
  failsRead: addSwitch("failReads", { section, label: "Reading records fails" }),
  failsWrite: addSwitch("failWrites", { section, label: "Saving records fails" }),
})

async function damageAndRestart(keys: string[]): Promise<void> {
  await database.setMany(Object.fromEntries(keys.map(key => [key, "damaged"])))
  location.reload()
}

async function damageNotes(): Promise<void> {
  const keys = await database.getAllKeys()
  await damageAndRestart(keys.filter(key => key.startsWith(`${PAGE_PREFIX}notes/`)).slice(0, 1))
}

addCommand("dumpStorage", async () => database.getMany(await database.getAllKeys()))
addCommand("writeStorage", (entries: Record<string, string>) => database.setMany(entries))
addCommand("damageNotes", damageNotes, { section, label: "Damage a page of notes" })
addCommand("damageSettings", () => damageAndRestart(HEAD_KEYS), {
  section,
  label: "Damage the settings",
})
