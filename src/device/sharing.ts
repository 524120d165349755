import { setStringAsync } from "expo-clipboard"
import { Directory } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import { freeFileName } from "@/lib/files/names"
import type { Sharing } from "@/lib/services/sharing"

import { fileAt } from "./files"

const CANCEL_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text)
  },
  async shareText(title, text) {
    await Share.share({ title, message: text }, { subject: title })
  },
  shareFile: ({ path, name, mimeType }) =>
    shareAsync(fileAt(path).uri, { mimeType, dialogTitle: name }),
  async saveToDevice({ path, name }) {
    const folder = await Directory.pickDirectoryAsync().catch(error => {
      if (CANCEL_CODES.includes(error?.code)) return null
      throw error
    })
    if (!folder) return null
    const freeName = freeFileName(
      name,
      new Set(folder.list().map(entry => entry.name.toLowerCase()))
    )
    // A copy into a picked folder takes the name of its source.
    const source = fileAt(path)
    if (freeName !== name) source.rename(freeName)
    try {
      await source.copy(folder)
    } catch (error) {
      folder
        .list()
        .find(entry => entry.name === freeName)
        ?.delete()
      throw error
    } finally {
      if (freeName !== name) source.rename(name)
    }
    return freeName
  },
}
