import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { ToggleRow } from "@/components/ui/ToggleRow"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { patchSettings } from "@/lib/records/changes"

import { LinkRow } from "./LinkRow"
import { SettingsCard } from "./SettingsCard"

export function PrivacyCard(): ReactElement {
  const navigation = useNavigation()
  const commit = useCommit()
  const isOn = useRecords(({ settings }) => settings.analyticsEnabled)
  return (
    <SettingsCard title="Privacy">
      <ToggleRow
        title="Analytics and crash reports"
        detail="A short log that stays on this phone, with none of your text. Turning it off clears it."
        isOn={isOn}
        onChange={analyticsEnabled => commit(() => [patchSettings({ analyticsEnabled })])}
      />
      {isOn && <LinkRow title="View the log" onPress={() => navigation.navigate("UsageLog")} />}
    </SettingsCard>
  )
}
