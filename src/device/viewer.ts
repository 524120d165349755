import { errorCodes, isErrorWithCode, viewDocument } from "@react-native-documents/viewer"

import type { Viewer } from "@/lib/services/sharing"

import { fileAt } from "./files"

export const viewer: Viewer = {
  async view({ path, name, mimeType }) {
    try {
      await viewDocument({ uri: fileAt(path).uri, mimeType, headerTitle: name })
      return true
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) return false
      throw error
    }
  },
}
