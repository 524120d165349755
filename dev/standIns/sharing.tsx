import type { Sharing } from "@/lib/services/sharing"

import { showSystemCard } from "../workbench/SystemCards"

export const sharing: Sharing = {
  async shareText(_title, text) {
    showSystemCard("Share sheet", <p>{text}</p>)
  },
}
