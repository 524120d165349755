import { createStore, del, get, keys, set } from "idb-keyval"

import { newId } from "@/lib/ids"
import { UNKNOWN_MIME_TYPE, type FilePicker, type NamedFile } from "@/lib/services/files"

import { addChoice, addCommand } from "../workbench/controls"
import { createBlobFiles, type BlobStore } from "./blobFiles"

const ROOMY_BYTES = 8 * 2 ** 30
const FILLS_AT_BYTES = 100

const table = createStore("pocketfold-files", "files")
const diskState = addChoice("disk", { section: "Failures", label: "Disk" }, [
  "has room",
  "full",
  "fills while writing",
])

export const blobs: BlobStore = {
  get: path => get(path, table),
  set: (path, blob) => set(path, blob, table),
  delete: path => del(path, table),
  paths: () => keys(table),
}

export const files = createBlobFiles(blobs, {
  freeBytes: async () => (diskState() === "full" ? 0 : ROOMY_BYTES),
  hasRoomFor: async size => diskState() === "has room" || size < FILLS_AT_BYTES,
})

/** Opens the browser's file dialog and, as a phone does, copies what is picked into the cache. */
export async function pickInto(
  folder: string,
  options: { multiple: boolean; accept?: string }
): Promise<NamedFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", ...options })
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve
    input.click()
  })
  const picked: NamedFile[] = []
  for (const file of input.files ?? []) {
    const path = `${folder}/${newId()}`
    await blobs.set(path, file)
    picked.push({ path, name: file.name, mimeType: file.type || UNKNOWN_MIME_TYPE })
  }
  return picked
}

export const filePicker: FilePicker = {
  pickFiles: options => pickInto("cache/DocumentPicker", options),
}

addCommand("listFiles", blobs.paths)
