import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"

export function CalculatorsScreen(): ReactElement {
  return (
    <Screen title="Calculators" hue={modules.Calculators.hue}>
      {null}
    </Screen>
  )
}
