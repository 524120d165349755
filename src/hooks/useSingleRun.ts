import { useRef } from "react"

/** Ignores calls while an earlier one is still running, so a double tap acts once. */
export function useSingleRun<Input extends unknown[]>(
  work: (...input: Input) => Promise<unknown>
): (...input: Input) => void {
  const isRunning = useRef(false)
  return (...input) => {
    if (isRunning.current) return
    isRunning.current = true
    void work(...input).finally(() => {
      isRunning.current = false
    })
  }
}
