import type { LucideIcon } from "lucide-react-native"
import File from "lucide-react-native/icons/file"
import FileArchive from "lucide-react-native/icons/file-archive"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import FileText from "lucide-react-native/icons/file-text"
import Film from "lucide-react-native/icons/film"
import Image from "lucide-react-native/icons/image"
import Music from "lucide-react-native/icons/music"
import Presentation from "lucide-react-native/icons/presentation"

import type { Hue } from "@/lib/hues"
import type { VaultDoc } from "@/lib/records/schemas/vaultDoc"
import { kindOf, type DocumentKind } from "@/lib/vault/kinds"

interface Look {
  icon: LucideIcon
  hue: Hue
}

const LOOKS: Record<DocumentKind, Look> = {
  pdf: { icon: FileText, hue: "red" },
  image: { icon: Image, hue: "violet" },
  audio: { icon: Music, hue: "pink" },
  video: { icon: Film, hue: "teal" },
  sheet: { icon: FileSpreadsheet, hue: "green" },
  slides: { icon: Presentation, hue: "orange" },
  text: { icon: FileText, hue: "blue" },
  archive: { icon: FileArchive, hue: "amber" },
  file: { icon: File, hue: "slate" },
}

export function lookOf(doc: VaultDoc): Look {
  return LOOKS[kindOf(doc)]
}
