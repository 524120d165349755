import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef } from "react"

import { useSingleRun } from "./useSingleRun"

/**
 * While `isGuarded`, any way out of the screen waits for `mayLeave`. The returned function leaves
 * without asking, once.
 */
export function useLeaveGuard(isGuarded: boolean, mayLeave: () => Promise<boolean>): () => void {
  const navigation = useNavigation()
  const isReleased = useRef(false)

  const leaveIfAllowed = useSingleRun(async (leave: () => void) => {
    if (await mayLeave()) leave()
  })
  usePreventRemove(isGuarded, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action)
    else leaveIfAllowed(() => navigation.dispatch(data.action))
  })

  return () => {
    if (isReleased.current) return
    isReleased.current = true
    navigation.goBack()
  }
}
