import { useEffect, useEffectEvent } from "react"

/** Runs each step once, when the one before has finished and the app has nothing else to do. */
export function useIdleSteps(steps: readonly (() => unknown)[]): void {
  const stepAt = useEffectEvent((index: number) => steps.at(index))
  useEffect(() => {
    let isMounted = true
    function runFrom(index: number): void {
      requestIdleCallback(async () => {
        const step = isMounted && stepAt(index)
        if (!step) return
        await step()
        runFrom(index + 1)
      })
    }
    runFrom(0)
    return () => {
      isMounted = false
    }
  }, [])
}
