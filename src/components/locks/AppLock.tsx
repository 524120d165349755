import { useEffect, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Logo } from "@/components/ui/Logo"
import { AppLockedContext } from "@/hooks/locks/useIsAppLocked"
import { useLockState } from "@/hooks/locks/useLocks"
import { useRecords } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { isAppLockOn } from "@/lib/locks/pin"

import { LockScreen } from "./LockScreen"

/** Covers the app instead of replacing it, so a draft or an open picker survives the lock. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const { screenPrivacy, telemetry, WindowCover } = useServices()
  const isOn = useRecords(isAppLockOn)
  const isLocked = useLockState(state => isOn && !state.isAdmitted)
  const isPrivate = useLockState(state => isOn || state.secretsShown > 0)
  const isAway = useLockState(state => state.isAway)
  const keyDrops = useLockState(state => state.keyDrops)

  // Asked again at each return, since the phone refuses while the app has no window.
  useEffect(() => {
    if (!isAway) screenPrivacy.setPrivate(isPrivate).catch(error => telemetry.recordError(error))
  }, [screenPrivacy, telemetry, isPrivate, isAway])

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        collapsable={false}
        pointerEvents={isLocked ? "none" : "auto"}
        className={classes("flex-1", isLocked && "opacity-0 web:invisible")}
      >
        <AppLockedContext value={isLocked}>{children}</AppLockedContext>
      </View>
      {(isLocked || (isPrivate && isAway)) && (
        <WindowCover>
          <View testID="cover" className="absolute inset-0 bg-background">
            {isLocked ? (
              <LockScreen key={keyDrops} />
            ) : (
              <View className="flex-1 items-center justify-center">
                <Logo size={120} />
              </View>
            )}
          </View>
        </WindowCover>
      )}
    </View>
  )
}
