import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"

export function NoteTransferScreen(): ReactElement {
  return (
    <Screen title="Import and export" hue={modules.Notes.hue}>
      {null}
    </Screen>
  )
}
