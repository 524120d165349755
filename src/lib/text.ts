/** Counts code points, so an emoji is one character and not two. */
export function isLongerThan(text: string, limit: number): boolean {
  if (text.length <= limit) return false
  return text.length > limit * 2 || Array.from(text).length > limit
}

/** The start of a text, never ending in half an emoji. */
export function startOf(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, "")
}

/** "1 note", "1,200 notes". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${count < 1000 ? count : count.toLocaleString("en-US")} ${count === 1 ? one : many}`
}
