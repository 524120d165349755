import { useKeyboardHeight } from "@/hooks/useKeyboardHeight"

import { FLOATING_BUTTON_ROOM } from "./Screen"

/** Lets the end of what scrolls clear the floating button, or the keyboard, which covers the screen. */
export function useEndPadding(): { paddingBottom: number } {
  return { paddingBottom: Math.max(FLOATING_BUTTON_ROOM, useKeyboardHeight()) }
}
