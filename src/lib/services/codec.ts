/** Conversions for data by the gigabyte, which a phone's JavaScript engine is too slow for. */
export interface Codec {
  encodeBase64(bytes: Uint8Array): string
  /** Throws unless the text is base64. */
  decodeBase64(text: string): Uint8Array
  /** One character for each byte. */
  toLatin1(bytes: Uint8Array): string
}
