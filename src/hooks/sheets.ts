import type { ReactElement } from "react"
import { Keyboard } from "react-native"
import { create } from "zustand"

import type { Hue } from "@/lib/hues"
import { newId } from "@/lib/ids"

export interface OpenSheet {
  id: string
  hue: Hue
  content: ReactElement
  /** Answered, and sliding out of view. */
  isLeaving: boolean
  /** False for work in progress, which only its own content can close. */
  isDismissible: boolean
  /** It shows a secret or stands behind one, so it closes when keys are dropped. */
  holdsSecret: boolean
  dismiss(): void
}

type SheetOptions = Partial<Pick<OpenSheet, "isDismissible" | "holdsSecret">>

export type CloseSheet<Answer> = (answer?: Answer) => void

/** The open sheets, lowest first, and the hue of the screen they open over. */
export const useSheets = create<{ sheets: OpenSheet[]; hue: Hue }>(() => ({
  sheets: [],
  hue: "blue",
}))

/** Shows a bottom sheet. Resolves to the answer given to `close`, or undefined if it is dismissed. */
export function openSheet<Answer>(
  render: (close: CloseSheet<Answer>) => ReactElement,
  { isDismissible = true, holdsSecret = false }: SheetOptions = {}
): Promise<Answer | undefined> {
  Keyboard.dismiss()
  return new Promise(resolve => {
    const id = newId()
    const close: CloseSheet<Answer> = answer => {
      if (!useSheets.getState().sheets.some(sheet => sheet.id === id && !sheet.isLeaving)) return
      Keyboard.dismiss()
      useSheets.setState(({ sheets }) => ({
        sheets: sheets.map(sheet => (sheet.id === id ? { ...sheet, isLeaving: true } : sheet)),
      }))
      resolve(answer)
    }
    const opened = {
      id,
      content: render(close),
      isLeaving: false,
      isDismissible,
      holdsSecret,
      dismiss: () => close(),
    }
    useSheets.setState(({ sheets, hue }) => ({ sheets: [...sheets, { ...opened, hue }] }))
  })
}

/** Dismisses sheets at once, without the slide during which they could be read. */
export function removeSheets(matches: (sheet: OpenSheet) => boolean): void {
  for (const sheet of useSheets.getState().sheets.filter(matches)) {
    sheet.dismiss()
    forgetSheet(sheet.id)
  }
}

export function forgetSheet(id: string): void {
  useSheets.setState(({ sheets }) => ({ sheets: sheets.filter(sheet => sheet.id !== id) }))
}
