import { newId } from "@/lib/ids"
import type { Printer } from "@/lib/services/sharing"

import { blobs } from "./files"

export const printer: Printer = {
  async printToPdf(html) {
    const path = `cache/Print/${newId()}`
    await blobs.set(path, new Blob([html]))
    return path
  },
}
