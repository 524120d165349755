import type { Model } from "../model"

/** One thing that the owner does. It makes at most one change, which is whole or absent. */
export interface Step {
  /** Does it in the app. Resolving acknowledges it. */
  run(app): Promise<unknown>
  /** Does it in the model. */
  expect?(model: Model): unknown
  offersUndo?: boolean
  /** It leaves Undo in place, and may write nothing. */
  isUpkeep?: boolean
  /** The app must turn it down. */
  isRefused?: boolean
}

export const committing = (action, expect): Step => ({
  run: ({ store }) => store.commit(action),
  expect,
})

export const undoable = (action, expect): Step => ({
  run: ({ store }) => store.commit(action, { undo: "Changed" }),
  expect,
  offersUndo: true,
})

export const refused = (action): Step => ({ ...committing(action, undefined), isRefused: true })

/** Deletes one such thing, if there is one. */
export function deleting({ any, idOf }, actionFor, kind, matches?): Step | undefined {
  const fact = any(kind, matches)
  return fact && undoable(actionFor(idOf(fact.name)), model => model.drop(fact.name))
}

export const isKept = fact => !fact.trash
