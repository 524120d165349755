import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker"

import { UNKNOWN_MIME_TYPE, type NamedFile, type Photos } from "@/lib/services/files"

const toFiles = ({ assets }: ImagePickerResult): NamedFile[] =>
  (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    path: uri,
    name: fileName ?? uri.slice(uri.lastIndexOf("/") + 1),
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
  }))

export const photos: Photos = {
  askForCamera: async () => (await requestCameraPermissionsAsync()).granted,
  take: async () => toFiles(await launchCameraAsync()),
  pick: async () => toFiles(await launchImageLibraryAsync({ allowsMultipleSelection: true })),
  async recover() {
    const result = await getPendingResultAsync()
    return result && "assets" in result ? toFiles(result) : []
  },
}
