import type { LucideIcon } from "lucide-react-native"
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"

import { modules } from "@/components/shell/modules"
import { captureKinds } from "@/lib/capture/kinds"
import type { CaptureKind } from "@/lib/capture/types"
import type { Hue } from "@/lib/hues"

const OWN_ICONS: Partial<Record<CaptureKind, LucideIcon>> = {
  expense: ArrowUpRight,
  income: ArrowDownLeft,
}

export function lookOfKind(kind: CaptureKind): { label: string; icon: LucideIcon; hue: Hue } {
  const { label, module } = captureKinds[kind]
  const { icon, hue } = modules[module]
  return { label, hue, icon: OWN_ICONS[kind] ?? icon }
}
