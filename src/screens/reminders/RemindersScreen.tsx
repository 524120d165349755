import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"

export function RemindersScreen(): ReactElement {
  return (
    <Screen title="Reminders" hue={modules.Reminders.hue}>
      {null}
    </Screen>
  )
}
