import { useEffect, useEffectEvent } from "react"

import { useServices } from "./useServices"

/** Takes Android's Back while `isActive`, ahead of whatever took it earlier. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const { backButton } = useServices()
  const press = useEffectEvent(onPress)
  useEffect(() => {
    if (!isActive) return undefined
    return backButton.onPress(() => {
      press()
      return true
    })
  }, [backButton, isActive])
}
