import type { ReactElement } from "react"
import { View } from "react-native"

import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { patchSettings } from "@/lib/records/changes"

import { SettingsCard } from "./SettingsCard"

const THEMES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const

export function ThemeCard(): ReactElement {
  const commit = useCommit()
  const chosen = useRecords(({ settings }) => settings.theme)
  return (
    <SettingsCard title="Theme">
      <View className="p-3">
        <SlidingSwitch
          label="Theme"
          options={THEMES}
          value={chosen}
          onChange={theme => commit(() => [patchSettings({ theme })])}
        />
      </View>
    </SettingsCard>
  )
}
