import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef } from "react"

type Scrollable = Pick<FlashListRef<unknown>, "scrollToOffset">

/** Props that send a list back to its top whenever `subject` changes. */
export function useScrollReset(subject: string): { ref(list: Scrollable | null): void } {
  const list = useRef<Scrollable>(null)
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [subject])
  return {
    ref(mounted) {
      list.current = mounted
    },
  }
}
