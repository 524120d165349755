import type { LucideIcon } from "lucide-react-native"
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"

import { modules } from "@/components/shell/modules"
import { describeKind } from "@/lib/capture/kinds"
import type { Capture, CaptureKind } from "@/lib/capture/types"
import type { Hue } from "@/lib/hues"

const OWN_ICONS: Partial<Record<CaptureKind, LucideIcon>> = {
  expense: ArrowUpRight,
  income: ArrowDownLeft,
}

export function lookOfKind(reading: Pick<Capture, "kind" | "direction">): {
  label: string
  icon: LucideIcon
  hue: Hue
} {
  const { label, module } = describeKind(reading)
  const { icon, hue } = modules[module]
  return { label, hue, icon: OWN_ICONS[reading.kind] ?? icon }
}
