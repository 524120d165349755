import { create } from "zustand"

export interface Notice {
  text: string
  isError: boolean
}

export const useNotice = create<Notice | null>(() => null)

/** Shows a short message in the pill near the bottom of the screen. */
export function showNotice(text: string): void {
  useNotice.setState({ text, isError: false }, true)
}

export function showError(text: string): void {
  useNotice.setState({ text, isError: true }, true)
}

export function clearNotice(): void {
  useNotice.setState(null, true)
}
