import type { LucideIcon } from "lucide-react-native"

import { modules } from "@/components/shell/modules"
import { lookOf } from "@/components/vault/documentLooks"
import type { Hue } from "@/lib/hues"
import type { TrashItem } from "@/lib/trash/list"

export const nouns = { notes: "Note", vaultDocs: "Document" }

export function lookOfItem(item: TrashItem): { icon: LucideIcon; hue: Hue } {
  return item.collection === "notes" ? modules.Notes : lookOf(item.record)
}
