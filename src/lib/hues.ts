export const hueNames = [
  "blue",
  "teal",
  "green",
  "amber",
  "orange",
  "red",
  "pink",
  "violet",
  "slate",
] as const

export type Hue = (typeof hueNames)[number]
