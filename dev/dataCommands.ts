import { patchSettings, put } from "@/lib/records/changes"
import { collectionNames, type RecordLists } from "@/lib/records/collections"
import type { Settings } from "@/lib/records/schemas/settings"
import { createRecordStore, type RecordStore } from "@/lib/records/store"
import type { Services } from "@/lib/services"

import { addSampleData } from "./sample"
import { blobs } from "./standIns/files"
import { database } from "./standIns/storage"
import { addCommand } from "./workbench/controls"

export type Seed = Partial<Omit<RecordLists, "settings">> & { settings?: Partial<Settings> }

/** These write behind the running app's back, so each is followed by a restart. */
export function addDataCommands(services: Services): void {
  async function openStore(): Promise<RecordStore> {
    const store = createRecordStore({ ...services, storage: database })
    await store.open()
    return store
  }

  async function uninstall(): Promise<void> {
    await database.clear()
    await services.usageLog.clear()
    for (const folder of ["documents", "cache"]) await services.files.remove(folder)
  }

  async function loadSample(): Promise<void> {
    await uninstall()
    await addSampleData(await openStore(), services)
  }

  async function seed({ settings = {}, ...lists }: Seed): Promise<void> {
    const added = collectionNames.flatMap(name =>
      (lists[name] ?? []).map(record => put(name, record))
    )
    await (await openStore()).commit(() => [...added, patchSettings(settings)])
  }

  async function reset(): Promise<void> {
    await uninstall()
    localStorage.clear()
  }

  /** Every store and file as text, for finding leaks. */
  async function dump(): Promise<string> {
    const records = await database.getMany(await database.getAllKeys())
    const paths = await blobs.paths()
    const contents = await Promise.all(paths.map(async path => (await blobs.get(path))?.text()))
    const log = services.usageLog.state.getState()
    return JSON.stringify([records, localStorage, paths, contents, log])
  }

  const restart = (): void => location.reload()
  addCommand("dump", dump)
  addCommand("uninstall", uninstall)
  addCommand("loadSample", loadSample)
  addCommand("seed", seed)
  addCommand("showSample", () => loadSample().then(restart), {
    section: "Data",
    label: "Load sample data",
  })
  addCommand("reset", () => reset().then(restart), { section: "Data", label: "Reset" })
  addCommand("restart", restart, { section: "Phone", label: "Restart the app" })
}
