import { setStringAsync } from "expo-clipboard"
import { Directory, type File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import { freeFileName } from "@/lib/files/names"
import type { Sharing } from "@/lib/services/sharing"

import { fileAt } from "./files"

const CANCEL_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"]

// iOS lists accented letters in their decomposed form.
const nameOf = (entry: Directory | File): string => entry.name.normalize()

async function copyInto(folder: Directory, source: File, name: string): Promise<string> {
  const taken = new Set(folder.list().map(entry => nameOf(entry).toLowerCase()))
  // A copy into a picked folder takes the name of its source.
  function nameSource(newName: string): void {
    if (nameOf(source) !== newName) source.rename(newName)
  }
  for (;;) {
    const freeName = freeFileName(name, taken)
    nameSource(freeName)
    try {
      await source.copy(folder)
      return freeName
    } catch (error) {
      if ((error as { code?: string }).code !== "ERR_DESTINATION_ALREADY_EXISTS") {
        const partialCopy = folder.list().find(entry => nameOf(entry) === freeName)
        partialCopy?.delete()
        throw error
      }
      // Some Android folders list ids instead of names, so only the copy finds a name taken.
      taken.add(freeName.toLowerCase())
    } finally {
      nameSource(name)
    }
  }
}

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
    return folder && copyInto(folder, fileAt(path), name.normalize())
  },
}
