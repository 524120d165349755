import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern"
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react"
import { Keyboard, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Logo } from "@/components/ui/Logo"
import { useLocks, useLockState } from "@/hooks/locks/useLocks"
import { useBackButton } from "@/hooks/useBackButton"
import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { passesBiometrics } from "@/lib/locks/biometrics"
import { pinLockOf } from "@/lib/locks/pin"

import { EraseToGetIn } from "./EraseToGetIn"
import { GatePage } from "./GatePage"
import { PinCheck } from "./PinCheck"

export function LockScreen(): ReactElement {
  const { backButton, biometrics } = useServices()
  const { admit } = useLocks()
  const insets = useSafeAreaInsets()
  const settings = useRecords(records => records.settings)
  const isAway = useLockState(state => state.isAway)
  const [hasForgotten, setHasForgotten] = useState(false)
  const hasPrompted = useRef(false)
  const lock = pinLockOf(settings)

  const tryBiometrics = useSingleRun(async () => {
    if (settings.biometric && (await passesBiometrics(biometrics))) admit()
  })
  const shortcut = settings.biometric
    ? { label: "Use fingerprint or face", icon: FingerprintPattern, onPress: tryBiometrics }
    : undefined

  // Only once: the prompt itself takes the app out of the foreground and back.
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) tryBiometrics()
    hasPrompted.current = true
  })
  useEffect(() => {
    if (!isAway) promptOnce()
  }, [isAway])
  useEffect(() => Keyboard.dismiss(), [])
  useBackButton(true, () => (hasForgotten ? setHasForgotten(false) : backButton.leaveApp()))

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {hasForgotten ? (
        <EraseToGetIn shortcut={shortcut} onBack={() => setHasForgotten(false)} />
      ) : (
        <GatePage emblem={<Logo size={64} />} title="Pocketfold is locked" message="Enter your PIN">
          {lock && (
            <PinCheck
              lock={lock}
              shortcut={shortcut}
              onOpened={admit}
              onForgot={() => setHasForgotten(true)}
            />
          )}
        </GatePage>
      )}
    </View>
  )
}
