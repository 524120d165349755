import { expect, test } from "vitest"

import { createMemoryFiles } from "../../../test/support/files"
import { takePickedFile } from "./pickedFile"

test("a picked file is read up to the limit, and its copy goes either way", async () => {
  const files = createMemoryFiles()
  const take = text => {
    files.blobs.set("cache/picked", new Blob([text]))
    return takePickedFile(files, { path: "cache/picked" }, { maxBytes: 3, whenLarger: "Too large" })
  }
  expect([...(await take("abc"))]).toEqual([97, 98, 99])
  expect(files.blobs.size).toBe(0)
  await expect(take("abcd")).rejects.toThrow("Too large")
  expect(files.blobs.size).toBe(0)
})
