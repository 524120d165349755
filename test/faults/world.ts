import { createDice } from "./dice"
import { FIRST_DAY, Model } from "./model"
import { createPhone } from "./phone"

/** All that a step can draw on. */
export function createWorld(seed: number, isLarge: boolean) {
  const dice = createDice(seed)
  let serial = 10_000
  const world = {
    dice,
    isLarge,
    phone: createPhone(),
    today: FIRST_DAY,
    model: Model.fresh(),
    /** The state that Undo leads back to, while it is offered. */
    beforeUndo: null,
    /** Backups that have left the phone, each with the state that it holds. */
    backups: [],
    /** The running app, and the last look at its records. */
    app: null,
    seen: null,
    /** No two are equal, so an import takes no row for one that is already recorded. */
    newAmount: () => serial++,
    newName: (stem: string) => `${stem}${serial++}`,
    any: (kind, matches?) => dice.oneOf(world.model.all(kind, matches)),
    /** The name of one such thing, or half the time none. */
    perhaps: (kind, matches?) => (dice.chance(0.5) && world.any(kind, matches)?.name) || null,
    recordOf: name => world.seen.byName.get(name),
    idOf: name => (name ? world.recordOf(name).id : null),
  }
  return world
}
