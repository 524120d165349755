import { useReducedMotion } from "react-native-reanimated"

import { useServices } from "./useServices"

export function useHaptic(): () => void {
  const { haptics } = useServices()
  const isReduced = useReducedMotion()
  return () => {
    if (!isReduced) haptics.tick()
  }
}
