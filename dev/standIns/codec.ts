import { fromBase64, toBase64 } from "@exodus/bytes/base64.js"
import { latin1toString } from "@exodus/bytes/single-byte.js"

import type { Codec } from "@/lib/services/codec"

/** Browsers and Node do these natively. */
export const codec: Codec = {
  encodeBase64: toBase64,
  decodeBase64: fromBase64,
  toLatin1: latin1toString,
}
