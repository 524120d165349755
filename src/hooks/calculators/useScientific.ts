import { useState } from "react"
import { AccessibilityInfo } from "react-native"

import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useCountry } from "@/hooks/useRegion"
import { answerOf } from "@/lib/calculators/expression"
import { entryOf, type Entry } from "@/lib/calculators/scientific/entry"
import {
  formatResult,
  readoutOf,
  rememberResult,
  type Readout,
} from "@/lib/calculators/scientific/readout"
import { patchSettings } from "@/lib/records/changes"
import type { AngleUnit } from "@/lib/records/schemas/calculatorSettings"

/** `isSolved` says that the entry has just been calculated, so the next key may start another. */
export type EditEntry = (change: (entry: Entry, isSolved: boolean) => Entry) => void

interface Display extends Entry {
  calculated?: Readout
  isSolved?: boolean
}

interface Scientific {
  entry: Entry
  angle: AngleUnit
  readout: Readout
  /** True from Calculate until the next edit. Before that, the readout is a preview. */
  isCalculated: boolean
  edit: EditEntry
  type(text: string): void
  select(selection: Entry["selection"]): void
  chooseAngle(angle: AngleUnit): void
  calculate(): void
}

export function useScientific(): Scientific {
  const store = useRecordStore()
  const commit = useCommit()
  const country = useCountry()
  // Held here as well as stored, so that a slow or failed write can't change a result.
  const [angle, setAngle] = useState(() => store.records().settings.angleUnit)
  const [answer, setAnswer] = useState(() => store.records().settings.lastAnswer)
  const [{ text, selection, calculated }, setState] = useState<Display>(entryOf(""))
  const readout = calculated ?? readoutOf(text, { angle, answer }, country)

  function calculate(): void {
    if (calculated) return
    setState(state => ({ ...state, calculated: readout, isSolved: readout.kind === "result" }))
    if (readout.kind !== "result") return
    AccessibilityInfo.announceForAccessibility(formatResult(readout.result, country))
    const next = answerOf(readout.term, { angle, answer })
    setAnswer(next)
    void commit(rememberResult(readout, next))
  }

  function chooseAngle(angleUnit: AngleUnit): void {
    setAngle(angleUnit)
    setState(state => ({ ...state, calculated: undefined, isSolved: false }))
    void commit(() => [patchSettings({ angleUnit })])
  }

  // Moving the cursor into a solved expression means editing it, not starting another.
  function select({ start, end }: Entry["selection"]): void {
    setState(state =>
      start === state.selection.start && end === state.selection.end
        ? state
        : { ...state, selection: { start, end }, isSolved: false }
    )
  }

  const edit: EditEntry = change =>
    setState(state =>
      change({ text: state.text, selection: state.selection }, state.isSolved ?? false)
    )

  return {
    entry: { text, selection },
    angle,
    readout,
    isCalculated: calculated !== undefined,
    edit,
    type: typed => setState(state => ({ text: typed, selection: state.selection })),
    select,
    chooseAngle,
    calculate,
  }
}
