import { createBlobFiles } from "../../dev/standIns/blobFiles"

/** Files in a Map, on a disk that holds `disk.capacity` bytes. */
export function createMemoryFiles(blobs = new Map<string, Blob>()) {
  const disk = { capacity: 2 ** 36 }
  const freeBytes = async () =>
    [...blobs.values()].reduce((free, blob) => free - blob.size, disk.capacity)
  const files = createBlobFiles(
    {
      get: async path => blobs.get(path),
      set: async (path, blob) => blobs.set(path, blob),
      delete: async path => blobs.delete(path),
      paths: async () => [...blobs.keys()],
    },
    { freeBytes, hasRoomFor: async size => size <= (await freeBytes()) }
  )
  const bytesOf = async (path: string) => Buffer.from(await blobs.get(path).arrayBuffer())
  return { ...files, blobs, disk, bytesOf }
}
