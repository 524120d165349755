import { setStringAsync } from "expo-clipboard"

import type { NamedFile } from "@/lib/services/files"
import type { Sharing } from "@/lib/services/sharing"

import { addSwitch } from "../workbench/controls"
import { showSystemCard } from "../workbench/SystemCards"
import { blobs } from "./files"

const cancelsSaving = addSwitch("cancelSaving", {
  section: "Phone",
  label: "Cancel the folder picker",
})

export async function linkTo({ path, mimeType }: NamedFile): Promise<string> {
  const blob = await blobs.get(path)
  if (!blob) throw new Error("The file is missing")
  return URL.createObjectURL(new Blob([blob], { type: mimeType }))
}

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text)
  },
  async shareText(_title, text) {
    showSystemCard("Share sheet", <p>{text}</p>)
  },
  async shareFile(file) {
    showSystemCard(
      "Share sheet",
      <a href={await linkTo(file)} download={file.name}>
        {file.name}
      </a>
    )
  },
  async saveToDevice(file) {
    if (cancelsSaving()) return null
    Object.assign(document.createElement("a"), {
      href: await linkTo(file),
      download: file.name,
    }).click()
    return file.name
  },
}
