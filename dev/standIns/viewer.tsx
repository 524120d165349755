import type { Viewer } from "@/lib/services/sharing"

import { showSystemCard } from "../workbench/SystemCards"
import { linkTo } from "./sharing"

// What a browser shows without running any of it. For the rest, this phone has no app.
const SHOWN_IN_A_TAB = /^(application\/pdf|text\/plain|audio\/|video\/)/

export const viewer: Viewer = {
  async view(file) {
    const isImage = file.mimeType.startsWith("image/")
    if (!isImage && !SHOWN_IN_A_TAB.test(file.mimeType)) return false
    const link = await linkTo(file)
    showSystemCard(
      "Viewer",
      <>
        {isImage && <img src={link} alt="" style={{ maxHeight: 420, margin: "6px 0" }} />}
        <a href={link} target="_blank" download={isImage ? file.name : undefined}>
          {file.name}
        </a>
      </>
    )
    return true
  },
}
