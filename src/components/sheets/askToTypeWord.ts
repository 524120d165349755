import { requireWord } from "@/lib/locks/erase"

import { askForText, type TextQuestion } from "./askForText"
import type { SheetHeading } from "./SheetBody"

interface Question extends SheetHeading {
  word: string
  confirmLabel: string
  holdsSecret?: boolean
  /** Runs once the word is typed. If it throws, the sheet stays open with the reason. */
  run?(): Promise<unknown>
}

export function wordQuestion(
  word: string,
  run: Question["run"]
): Omit<TextQuestion, "confirmLabel"> {
  return {
    box: { label: `Type ${word} to confirm`, autoCapitalize: "characters", autoCorrect: false },
    isDestructive: true,
    async submit(typed) {
      requireWord(typed, word)
      await run?.()
    },
  }
}

/** A confirmation that a stray tap can't give. */
export function askToTypeWord({ word, run, ...question }: Question): Promise<boolean> {
  return askForText({ ...question, ...wordQuestion(word, run) })
}
