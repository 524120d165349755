export interface Headline {
  label: string
  shown: string
  /** What the copy button puts on the clipboard. */
  copied: string
}

export type Fact = [name: string, value: string]

/** What a form calculator shows. Each one's schema turns its form's text into this. */
export interface Outcome {
  headline: Headline
  facts: Fact[]
  /** How the result was reached, a step to a line. */
  working: string[]
}
