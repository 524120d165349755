import { Share } from "react-native"

import type { Sharing } from "@/lib/services/sharing"

export const sharing: Sharing = {
  async shareText(title, text) {
    await Share.share({ title, message: text }, { subject: title })
  },
}
