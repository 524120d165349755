import { useEffect, useEffectEvent } from "react"

/** Runs each step once, in order, and each only when the app has nothing else to do. */
export function useIdleSteps(steps: readonly (() => unknown)[]): void {
  const stepAt = useEffectEvent((index: number) => steps.at(index))
  useEffect(() => {
    let request: number
    function runFrom(index: number): void {
      request = requestIdleCallback(() => {
        const step = stepAt(index)
        if (!step) return
        runFrom(index + 1)
        step()
      })
    }
    runFrom(0)
    return () => cancelIdleCallback(request)
  }, [])
}
