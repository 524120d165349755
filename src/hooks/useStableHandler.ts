import { useInsertionEffect, useRef } from "react"

/** One function that calls the latest `handler`, so a control isn't redrawn for a new one. */
export function useStableHandler(handler: () => void): () => void {
  const latest = useRef(handler)
  useInsertionEffect(() => {
    latest.current = handler
  })
  return () => latest.current()
}
