import type { ReactElement } from "react"

import { CountryCard } from "@/components/settings/CountryCard"
import { LockCard } from "@/components/settings/LockCard"
import { ThemeCard } from "@/components/settings/ThemeCard"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" hue="blue">
      <Scroll className="gap-5 px-4 pt-1">
        <CountryCard />
        <ThemeCard />
        <LockCard />
      </Scroll>
    </Screen>
  )
}
