import { useUniwind } from "uniwind"

import type { Hue } from "@/lib/hues"

import { useColors } from "./useColors"

/** A hue's colour for a bar, ring or slice. Fills are too dim for that on a dark ground. */
export function useMarkColor(): (hue: Hue) => string {
  const colors = useColors()
  const role = useUniwind().theme === "dark" ? "ink" : "fill"
  // An amber dark enough for white text looks brown.
  return hue => (hue === "amber" ? colors["amber-mark"] : colors[`${hue}-${role}`])
}
