import { deleteNote } from "@/lib/notes/actions"
import { deleteForever, restoreFromTrash } from "@/lib/trash/actions"
import { deleteDocument } from "@/lib/vault/actions"

import { daysFrom, plusDays } from "../model"
import { addOwnReminder } from "./plans"
import { committing, isKept, undoable } from "./step"

const inTrash = model => ["note", "document"].flatMap(kind => model.all(kind, it => it.trash))

/** A count adds a week at most, and the one after the thirtieth day deletes. */
function age(model, today) {
  for (const { name, trash } of inTrash(model)) {
    const gap = daysFrom(trash.countedOn, today)
    const days = Math.min(30, trash.days + Math.min(7, gap))
    if (trash.days === 30) model.drop(name)
    else model.set(name, { trash: { days, countedOn: today } })
  }
}

export const trashSteps = {
  moveToTrash({ any, dice, idOf, today }) {
    const { name, kind } = any(dice.oneOf(["note", "document"]), isKept) ?? {}
    if (!name) return
    return undoable((kind === "note" ? deleteNote : deleteDocument)(idOf(name)), model =>
      model.set(name, { trash: { days: 0, countedOn: today } }).drop(`reminder of ${name}`)
    )
  },
  takeFromTrash({ dice, idOf, model, today }) {
    const { name, expiresOn } = dice.oneOf(inTrash(model)) ?? {}
    if (!name) return
    return undoable(restoreFromTrash(idOf(name)), next => {
      next.set(name, { trash: null })
      if (expiresOn && expiresOn >= today) addOwnReminder(next, name, expiresOn)
    })
  },
  deleteForever({ dice, idOf, model }) {
    const names = inTrash(model).flatMap(({ name }) => (dice.chance(0.4) ? name : []))
    if (names.length === 0) return
    return committing(deleteForever(names.map(idOf)), next =>
      names.forEach(name => next.drop(name))
    )
  },
  undo: ({ beforeUndo }) =>
    beforeUndo && { run: ({ store }) => store.undo(), expect: model => model.become(beforeUndo) },
  /** Days go by, and the owner comes back to the app. */
  wait(world) {
    world.today = plusDays(world.today, world.dice.oneOf([1, 1, 2, 5, 9]))
    world.phone.sleepUntil(world.today)
    world.app.store.dropUndo()
    world.beforeUndo = null
    return {
      isUpkeep: true,
      run: ({ planner, ageTrash }) => Promise.all([planner.plan(), ageTrash()]),
      expect: model => age(model, world.today),
    }
  },
}
