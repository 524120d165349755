// Letters that Unicode doesn't decompose, and the curly quotes that phone keyboards insert.
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "\u00a0": " ",
}
const FOLDED_AWAY = new RegExp(`[\u0300-\u036f${Object.keys(PLAIN_FORMS).join("")}]`, "g")
const NON_ASCII = /[\u0080-\uffff]/

/** Text without letter case or accents, for comparing. */
export function fold(text: string): string {
  const lower = text.toLowerCase()
  if (!NON_ASCII.test(lower)) return lower
  return lower.normalize("NFD").replace(FOLDED_AWAY, mark => PLAIN_FORMS[mark] ?? "")
}

/** The folded words of a query. A match holds all of them, anywhere and in any order. */
export function searchTerms(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean)
}

export function holdsAll(foldedText: string, terms: readonly string[]): boolean {
  for (let index = 0; index < terms.length; index++) {
    if (!foldedText.includes(terms[index])) return false
  }
  return true
}
