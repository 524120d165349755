import type { ReactElement } from "react"

import { ThemeCard } from "@/components/settings/ThemeCard"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" hue="blue">
      <Scroll className="gap-5 px-4 pt-1">
        <ThemeCard />
      </Scroll>
    </Screen>
  )
}
