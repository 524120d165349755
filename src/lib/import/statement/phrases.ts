import { fold } from "@/lib/search/fold"

const PUNCTUATION = /[\s!-/:-@[-`{-~·°º–—、。・【】]+/g
// Thai, Chinese, Japanese and Korean headings have no spaces between their words.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]/

/** "Chq./RefNo." as "chq ref no". */
export function plainWords(text: string): string {
  const spaced = text
    .slice(0, 80)
    .normalize("NFKC")
    .replace(/([a-z])(?=[A-Z])/g, "$1 ")
  return fold(spaced).replace(PUNCTUATION, " ").trim()
}

// In a list, commas or line ends part the phrases, and * stands for the rest of a word.
function patternsOf(list: string): string[] {
  return fold(list.normalize("NFKC").trim())
    .split(/\s*[,\n]\s*/)
    .map(phrase => phrase.replaceAll("*", "\\S*"))
}

/** Matches plain words that hold one of the listed phrases. */
export function anyOf(list: string): RegExp {
  const patterns = patternsOf(list)
  const spaced = patterns.filter(pattern => !UNSPACED_SCRIPT.test(pattern))
  const unspaced = patterns.filter(pattern => UNSPACED_SCRIPT.test(pattern))
  return new RegExp([`(?:^| )(?:${spaced.join("|")})(?: |$)`, ...unspaced].join("|"))
}

/** Matches plain words that are one of the listed phrases, with at most a number after it. */
export function oneOf(list: string): RegExp {
  return new RegExp(`^(?:${patternsOf(list).join("|")})(?: \\d+)*$`)
}
