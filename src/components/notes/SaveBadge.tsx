import type { ReactElement } from "react"

import { classes } from "@/components/ui/classes"
import { Text } from "@/components/ui/Text"
import type { SaveStatus } from "@/lib/notes/autosave"

const LABELS: Record<SaveStatus, string> = {
  saved: "Saved",
  unsaved: "Saving",
  failed: "Not saved",
}

export function SaveBadge({ status }: { status: SaveStatus }): ReactElement {
  return (
    <Text
      variant="caption"
      className={classes(
        "min-w-16 overflow-hidden rounded-[10px] bg-muted px-2 py-1 text-center font-medium",
        status === "failed" && "bg-red-wash text-red-ink"
      )}
    >
      {LABELS[status]}
    </Text>
  )
}
