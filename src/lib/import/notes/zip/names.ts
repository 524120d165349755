import { utf8toStringLoose } from "@exodus/bytes/utf8.js"

import { decodeText } from "../../decode"

// The upper half of code page 850, which Windows zips names with and no text decoder knows.
const DOS_LETTERS =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐" +
  "└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0"

/** The names of a zip's entries. The UTF-8 flag says little: macOS writes UTF-8 without it. */
export function decodeNames(encoded: readonly Uint8Array[]): string[] {
  const names = encoded.map(name => utf8toStringLoose(name))
  const isLegacy = names.map(name => name.includes("\ufffd"))
  if (!isLegacy.includes(true)) return names

  // Together, since one name is too short to show its encoding.
  const bytes = encoded.flatMap((name, index) => (isLegacy[index] ? [...name, 10] : []))
  const asDos = bytes.map(byte => DOS_LETTERS[byte - 128] ?? String.fromCharCode(byte)).join("")
  // Other scripts come out of that table as box drawings.
  const text = /[\u2500-\u25a0]/.test(asDos) ? decodeText(Uint8Array.from(bytes)) : asDos
  const legacy = text.split("\n").reverse()
  return names.map((name, index) => (isLegacy[index] && legacy.pop()) || name)
}
