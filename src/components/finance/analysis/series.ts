export const SERIES = [
  { type: "income", hue: "green" },
  { type: "expense", hue: "violet" },
] as const
