export interface Span {
  start: number
  end: number
}

/** Fills the place of text that has been read, so that all other positions stay valid. */
export const GAP = "\0"

export function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length }
}

export function blank(text: string, { start, end }: Span): string {
  return text.slice(0, start) + GAP.repeat(end - start) + text.slice(end)
}

export function blankMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, match => GAP.repeat(match.length))
}

/** A pattern that matches any one of the space-separated words. */
export function anyOf(words: string): string {
  return `(?:${words.trim().split(/\s+/).join("|")})`
}

/** One case-blind expression from several alternatives. */
export function either(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(pattern => pattern.source).join("|"), "i")
}

export function everywhere(pattern: RegExp): RegExp {
  return new RegExp(pattern.source, "gi")
}

/** The words that are left, without the punctuation that only set off the parts read. */
export function titleOf(text: string): string {
  return text
    .replace(/\0[\0\s,]*\0/g, GAP)
    .replace(/\(\s*\0\s*\)/g, GAP)
    .replace(/[\s,:;=@–—-]*\0[\0\s,.!:;=–—-]*/g, " ")
    .replace(/\s+/g, " ")
    .trim()
}
