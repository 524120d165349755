import type { ReactElement } from "react"

import { usePin } from "@/components/locks/usePin"
import { ToggleRow } from "@/components/ui/ToggleRow"
import { useBiometricsProblem } from "@/hooks/locks/useBiometricsProblem"
import { showError } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { passesBiometrics } from "@/lib/locks/biometrics"
import { pinLockOf, setLockSwitches } from "@/lib/locks/pin"

import { LinkRow } from "./LinkRow"
import { SettingsCard } from "./SettingsCard"

export function LockCard(): ReactElement {
  const { biometrics } = useServices()
  const pin = usePin()
  const commit = useCommit()
  const settings = useRecords(records => records.settings)
  const problem = useBiometricsProblem()
  const hasPin = pinLockOf(settings) !== null

  const switchAppLock = useSingleRun(async (appLock: boolean) => {
    if (await pin.askOrChoose(`Turn app lock ${appLock ? "on" : "off"}`))
      await commit(setLockSwitches({ appLock }))
  })
  const switchBiometrics = useSingleRun(async (biometric: boolean) => {
    if (!(await pin.askOrChoose(`Turn biometrics ${biometric ? "on" : "off"}`))) return
    if (biometric && !(await passesBiometrics(biometrics)))
      showError("Your fingerprint or face wasn’t confirmed, so this stays off.")
    else await commit(setLockSwitches({ biometric }))
  })
  const changePin = useSingleRun(pin.change)
  const resetPin = useSingleRun(pin.reset)

  return (
    <SettingsCard title="Security">
      <ToggleRow
        title="App lock"
        detail="Locks at launch and after a minute away."
        isOn={settings.appLock}
        onChange={switchAppLock}
      />
      <ToggleRow
        title="Biometric unlock"
        detail={problem ?? "Your fingerprint or face opens the app. Locked notes take the PIN."}
        isOn={settings.biometric}
        disabled={problem !== null && !settings.biometric}
        onChange={switchBiometrics}
      />
      <LinkRow title={hasPin ? "Change PIN" : "Set a PIN"} onPress={changePin} />
      {hasPin && <LinkRow title="Reset a forgotten PIN" onPress={resetPin} />}
    </SettingsCard>
  )
}
