import { createContext, useContext } from "react"

import type { Hue } from "@/lib/hues"

import { useProvided } from "./useProvided"

export const loneTokens = [
  "background",
  "card",
  "sidebar",
  "foreground",
  "muted",
  "muted-foreground",
  "border",
  "outline",
  "thumb",
  "on-fill",
  "amber-mark",
] as const
export const hueRoles = ["fill", "edge", "wash", "ink"] as const

/** The name of a `--color-` variable in global.css. */
export type ColorToken = (typeof loneTokens)[number] | `${Hue}-${(typeof hueRoles)[number]}`
export type Colors = Record<ColorToken, string>

export const ColorsContext = createContext<Colors | null>(null)
export const HueContext = createContext<Hue>("blue")

/** The theme's colours as values, for whatever takes no class name. */
export function useColors(): Colors {
  return useProvided(ColorsContext)
}

/** The given hue, or else that of the surrounding screen or sheet. */
export function useHue(own?: Hue): Hue {
  const surrounding = useContext(HueContext)
  return own ?? surrounding
}
