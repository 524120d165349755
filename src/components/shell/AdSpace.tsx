import { useIsFocused, useRoute } from "@react-navigation/native"
import { useEffect, useState, type ReactElement } from "react"
import { View } from "react-native"

import { classes } from "@/components/ui/classes"
import { useIsAppLocked } from "@/hooks/locks/useIsAppLocked"
import { useServices } from "@/hooks/useServices"

import { CrashBoundary } from "./CrashBoundary"

/** The list screens. No other route ever shows an ad. */
const ROUTES_WITH_ADS = ["Notes", "Tasks", "Reminders", "Vault", "Finance"]
const LOAD_LIMIT_MS = 3000

/** The foot of every screen. It takes no room unless a banner has loaded on a list in view. */
export function AdSpace(): ReactElement | null {
  const { name } = useRoute()
  const isFocused = useIsFocused()
  const isLocked = useIsAppLocked()
  return ROUTES_WITH_ADS.includes(name) && isFocused && !isLocked ? <CollapsingSlot /> : null
}

function CollapsingSlot(): ReactElement | null {
  const { AdSlot } = useServices()
  const [status, setStatus] = useState<"loading" | "shown" | "failed">("loading")
  const isLoading = status === "loading"

  // A late banner would move the list under the owner's thumb.
  useEffect(() => {
    const timer = isLoading ? setTimeout(() => setStatus("failed"), LOAD_LIMIT_MS) : undefined
    return () => clearTimeout(timer)
  }, [isLoading])

  if (status === "failed") return null
  return (
    <View aria-hidden={isLoading} className={classes("overflow-hidden", isLoading && "h-0")}>
      <CrashBoundary isSilent>
        <AdSlot onLoad={() => setStatus("shown")} onFail={() => setStatus("failed")} />
      </CrashBoundary>
    </View>
  )
}
