import { expect, it } from "vitest"

import { createMemoryFiles } from "../../../test/support/files"
import { freeFileName, safeFileName } from "./names"
import { formatBytes } from "./size"
import { writeFile } from "./streams"

it.each([
  ["../a#b%20 रसीद.pdf", "a b 20 रसीद.pdf"],
  ["[draft] a|b.txt", "draft a b.txt"],
  ["...", "Untitled"],
  ["NUL.md", "NUL_.md"],
  ["a" + "😀".repeat(200) + ".md", "a" + "😀".repeat(35) + ".md"],
])("makes a safe file name of %s", (name, safe) => {
  expect(safeFileName(name)).toBe(safe)
})

it("numbers a name that is taken in any letter case", () => {
  expect(freeFileName("Scan.pdf", new Set(["scan.pdf", "scan (2).pdf"]))).toBe("Scan (3).pdf")
})

it("shows sizes briefly", () => {
  expect([0, 2048, 1_300_000, 52_428_800].map(formatBytes)).toEqual([
    "0 B",
    "2 KB",
    "1.2 MB",
    "50 MB",
  ])
})

it("leaves nothing when the disk fills in mid-write", async () => {
  const files = createMemoryFiles()
  files.disk.capacity = 15
  const writing = writeFile(files, "documents/a", async write => {
    await write(new Uint8Array(10))
    await write(new Uint8Array(10))
  })
  await expect(writing).rejects.toThrow(/storage may be full/)
  expect(await files.list("documents")).toEqual([])
})
