import { withPhoneLimits } from "../../dev/standIns/faultyStorage"

/**
 * Records and files on one disk with `space.left` bytes to spare. Unlike the browser's stand-in, it
 * shows each write at once, so a kill leaves part of a file behind.
 */
export function createDisk() {
  const values = new Map<string, string>()
  const contents = new Map<string, Buffer>()
  const space = { left: Infinity, admitsIt: false, refusals: 0 }
  const under = folder => [...contents.keys()].filter(path => path.startsWith(`${folder}/`))

  function take(bytes) {
    if (bytes <= space.left) return void (space.left -= bytes)
    space.refusals++
    throw new Error("The disk is full")
  }

  const storage = withPhoneLimits(
    {
      getAllKeys: async () => [...values.keys()],
      getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      removeMany: async keys => keys.forEach(key => values.delete(key)),
      async setMany(entries) {
        take(Object.values(entries).reduce((sum, text) => sum + text.length, 0))
        for (const [key, text] of Object.entries(entries)) values.set(key, text)
      },
    },
    { failsRead: () => false, failsWrite: () => false }
  )

  const files = {
    freeBytes: async () => (space.admitsIt ? space.left : 2 ** 36),
    list: async folder => [
      ...new Set(under(folder).map(path => path.slice(folder.length + 1).split("/")[0])),
    ],
    remove: async path => [path, ...under(path)].forEach(each => contents.delete(each)),
    async create(path) {
      if (contents.has(path)) throw new Error("The file exists")
      contents.set(path, Buffer.alloc(0))
      return {
        close: async () => {},
        async write(bytes) {
          const fitting = bytes.subarray(0, space.left)
          if (contents.has(path)) contents.set(path, Buffer.concat([contents.get(path), fitting]))
          take(bytes.length)
        },
      }
    },
    async open(path) {
      const bytes = contents.get(path)
      if (!bytes) throw new Error("The file is missing")
      let offset = 0
      return {
        size: bytes.length,
        close: async () => {},
        read: async count => new Uint8Array(bytes.subarray(offset, (offset += count))),
      }
    },
  }

  return { values, contents, space, storage, files }
}
