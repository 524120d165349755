import { fromByteArray, toByteArray } from "react-native-quick-base64"
import { ab2str } from "react-native-quick-crypto"

import type { Codec } from "@/lib/services/codec"

export const codec: Codec = {
  encodeBase64: bytes => fromByteArray(bytes),
  decodeBase64: text => toByteArray(text),
  toLatin1: ({ buffer, byteOffset, length }: Uint8Array<ArrayBuffer>) =>
    ab2str(buffer, "latin1", byteOffset, byteOffset + length),
}
