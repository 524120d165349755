import { legacyHookDecode } from "@exodus/bytes/encoding.js"

// Windows zips names in its region's code page, and doesn't record which. Names are too short to tell.
const REGIONAL_PAGES: [countries: RegExp, encoding: string][] = [
  [/CN/, "gbk"],
  [/TW|HK|MO/, "big5"],
  [/JP/, "shift_jis"],
  [/KR/, "euc-kr"],
  [/TH/, "windows-874"],
  [/RU|UA|BY|BG|KZ|KG/, "ibm866"],
]
// The upper half of the western one, code page 850, which text decoders lack.
const DOS_LETTERS =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐" +
  "└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0"

/** An entry's name. The zip's UTF-8 flag says little: macOS writes UTF-8 without it. */
export function decodeName(bytes: Uint8Array, countryCode: string): string {
  const name = legacyHookDecode(bytes)
  if (!name.includes("\ufffd")) return name
  const regional = REGIONAL_PAGES.find(([countries]) => countries.test(countryCode))
  if (regional) return legacyHookDecode(bytes, regional[1])
  return Array.from(bytes, byte => DOS_LETTERS[byte - 128] ?? String.fromCharCode(byte)).join("")
}
