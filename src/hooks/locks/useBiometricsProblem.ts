import { useEffect, useState } from "react"

import { useServices } from "@/hooks/useServices"
import { biometricsProblem } from "@/lib/locks/biometrics"

import { useLockState } from "./useLocks"

/** Why biometrics can't be used, asked again whenever the owner returns from elsewhere. */
export function useBiometricsProblem(): string | null {
  const { biometrics } = useServices()
  const isAway = useLockState(state => state.isAway)
  const [problem, setProblem] = useState<string | null>(null)
  useEffect(() => {
    if (!isAway) void biometricsProblem(biometrics).then(setProblem)
  }, [biometrics, isAway])
  return problem
}
