import { caretAt, difference, type Edit } from "@/lib/markdown/edit"

const STEP_LIMIT = 200

/** Undo and redo for a note's body. */
export interface History {
  /** `caret` is given for typing, which is undone a word at a time. */
  record(before: string, after: string, caret?: number): void
  step(direction: Direction, current: string): Edit | null
  can(direction: Direction): boolean
}

export type Direction = "undo" | "redo"

export function createHistory(): History {
  const bodies: Record<Direction, string[]> = { undo: [], redo: [] }
  /** The run of typing or deleting that the next keystroke may carry on. */
  let run: { caret: number; isDeleting: boolean } | null = null

  return {
    can: direction => bodies[direction].length > 0,
    record(before, after, caret) {
      if (before === after) return
      const { at, removed, inserted } = difference(before, after, caret)
      const isDeleting = inserted === ""
      const isKeystroke = caret !== undefined && removed.length + inserted.length <= 2
      const carriesOn =
        isKeystroke && run?.caret === at + removed.length && run.isDeleting === isDeleting
      if (!carriesOn) bodies.undo = [...bodies.undo, before].slice(-STEP_LIMIT)
      bodies.redo = []
      const endsWord = /\s/.test(removed + inserted)
      run = isKeystroke && !endsWord ? { caret: at + inserted.length, isDeleting } : null
    },
    step(direction, current) {
      const text = bodies[direction].pop()
      if (text === undefined) return null
      bodies[direction === "undo" ? "redo" : "undo"].push(current)
      run = null
      const { at, inserted } = difference(current, text)
      return { text, selection: caretAt(at + inserted.length) }
    },
  }
}
