const { imul } = Math

/**
 * 64 bits that stand for a text, as at most 14 letters and digits. Records store these, so the
 * mixing must never change. It keeps no secret.
 */
export function importKeyOf(text: string): string {
  let left = 0x243f6a88 ^ text.length
  let right = 0x13198a2e
  for (let index = 0; index < text.length; index += 2) {
    const pair = text.charCodeAt(index) | (text.charCodeAt(index + 1) << 16)
    left = imul(left ^ pair, 0x85ebca6b)
    left ^= left >>> 15
    right = imul(right ^ left, 0xc2b2ae35)
    right ^= right >>> 13
    left = (left + right) | 0
  }
  return (left >>> 0).toString(36) + (right >>> 0).toString(36).padStart(7, "0")
}
