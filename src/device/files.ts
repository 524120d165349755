import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, FileMode, Paths } from "expo-file-system"

import { UNKNOWN_MIME_TYPE, type FilePicker, type Files } from "@/lib/services/files"

function locate(path: string): (Directory | string)[] {
  const [root, ...names] = path.split("/")
  if (root === "documents") return [Paths.document, ...names]
  return root === "cache" ? [Paths.cache, ...names] : [path]
}

export const fileAt = (path: string): File => new File(...locate(path))
const folderAt = (path: string): Directory => new Directory(...locate(path))

export const files: Files = {
  async create(path) {
    const file = fileAt(path)
    file.create({ intermediates: true })
    const handle = file.open(FileMode.WriteOnly)
    return { write: async bytes => handle.writeBytes(bytes), close: async () => handle.close() }
  },
  async open(path) {
    const file = fileAt(path)
    const handle = file.open(FileMode.ReadOnly)
    return {
      size: file.size,
      read: async count => handle.readBytes(count),
      close: async () => handle.close(),
    }
  },
  async remove(path) {
    // Each of the two exists only if the path is of its kind.
    for (const entry of [fileAt(path), folderAt(path)]) if (entry.exists) entry.delete()
  },
  async list(path) {
    const folder = folderAt(path)
    return folder.exists ? folder.list().map(entry => entry.name) : []
  },
  freeBytes: async () => Paths.availableDiskSpace,
}

export const filePicker: FilePicker = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, type: "*/*", copyToCacheDirectory: true })
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      path: uri,
      name,
      mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    }))
  },
}
