import type { ReactElement } from "react"

import { ExportCard } from "@/components/noteTransfer/ExportCard"
import { ImportCard } from "@/components/noteTransfer/ImportCard"
import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"

export function NoteTransferScreen(): ReactElement {
  return (
    <Screen title="Import and export" hue={modules.Notes.hue}>
      <Scroll className="gap-5 px-4 pt-2">
        <ImportCard />
        <ExportCard />
      </Scroll>
    </Screen>
  )
}
