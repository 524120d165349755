import { lockSteps } from "./locks"
import { moneySteps } from "./money"
import { noteSteps } from "./notes"
import { planSteps } from "./plans"
import type { Step } from "./step"
import { transferSteps } from "./transfers"
import { trashSteps } from "./trash"
import { vaultSteps } from "./vault"

/** Each gives a step, or nothing if the model has nothing to do it to. */
const makers = {
  ...noteSteps,
  ...lockSteps,
  ...planSteps,
  ...moneySteps,
  ...vaultSteps,
  ...trashSteps,
  ...transferSteps,
}

export const stepNames = Object.keys(makers)

const weighted = (weights, usual) =>
  stepNames.flatMap(name => Array(weights[name] ?? usual).fill(name))

const EVERYDAY = weighted(
  {
    erase: 1,
    resetPin: 1,
    restore: 2,
    addNote: 6,
    editNote: 6,
    toggleLock: 8,
    toggleAttached: 8,
    undo: 12,
    wait: 9,
  },
  3
)
/** Megabytes at a time, which are stored in several transactions. */
const LARGE = weighted(
  { importNotes: 20, importStatement: 10, backUp: 12, restore: 20, undo: 15, toggleLock: 8 },
  1
)

export function chooseStep(world): [string, Step] {
  for (;;) {
    const name = world.dice.oneOf(world.isLarge ? LARGE : EVERYDAY)
    const step = makers[name](world)
    if (step) return [name, step]
  }
}
