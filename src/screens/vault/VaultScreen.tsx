import type { ReactElement } from "react"

import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"

export function VaultScreen(): ReactElement {
  return (
    <Screen title="Vault" hue={modules.Vault.hue}>
      {null}
    </Screen>
  )
}
