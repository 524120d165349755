import type { Files } from "@/lib/services/files"

export interface BlobStore {
  get(path: string): Promise<Blob | undefined>
  set(path: string, blob: Blob): Promise<unknown>
  delete(path: string): Promise<unknown>
  paths(): Promise<string[]>
}

export interface Disk {
  /** What the system reports as free. */
  freeBytes(): Promise<number>
  /** Whether a file that is being written can grow to this size. */
  hasRoomFor(size: number): Promise<boolean>
}

/** A phone's private folder over any store of blobs. As there, a failed write leaves a partial file. */
export function createBlobFiles(blobs: BlobStore, disk: Disk): Files {
  const pathsUnder = async (folder: string): Promise<string[]> =>
    (await blobs.paths()).filter(path => path.startsWith(`${folder}/`))
  return {
    freeBytes: disk.freeBytes,
    async create(path) {
      if (await blobs.get(path)) throw new Error("The file exists")
      await blobs.set(path, new Blob())
      const parts: Blob[] = []
      let size = 0
      return {
        async write(bytes: Uint8Array<ArrayBuffer>) {
          if (!(await disk.hasRoomFor(size + bytes.length))) throw new Error("The write failed")
          size += bytes.length
          parts.push(new Blob([bytes]))
        },
        async close() {
          // A file removed while it was open stays removed.
          if (await blobs.get(path)) await blobs.set(path, new Blob(parts))
        },
      }
    },
    async open(path) {
      const blob = await blobs.get(path)
      if (!blob) throw new Error("The file is missing")
      let offset = 0
      return {
        size: blob.size,
        read: async count =>
          new Uint8Array(await blob.slice(offset, (offset += count)).arrayBuffer()),
        close: async () => undefined,
      }
    },
    async remove(path) {
      for (const each of [path, ...(await pathsUnder(path))]) await blobs.delete(each)
    },
    async list(folder) {
      return [
        ...new Set(
          (await pathsUnder(folder)).map(path => path.slice(folder.length + 1).split("/")[0])
        ),
      ]
    },
  }
}
