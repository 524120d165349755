import assert from "node:assert/strict"

import { newPinLock, pinLockOf, resetPin, setLockSwitches, setPin } from "@/lib/locks/pin"
import { setNoteLocked } from "@/lib/notes/locking"
import { newKey } from "@/lib/sealing/keys"

import { cryptography } from "../cryptography"
import { PINS } from "../observe"
import { committing, isKept } from "./step"

const lockOf = ({ store }) => pinLockOf(store.records().settings)

export const enterPin = (app, pin) => app.locks.gatekeeper.unwrap(lockOf(app), pin, "PIN")

export const lockSteps = {
  choosePin({ dice, model }) {
    const old = model.get("settings").pin
    const pin = dice.oneOf(PINS.filter(each => each !== old))
    return {
      async run(app) {
        const key = await (old ? enterPin(app, old) : newKey(cryptography))
        await app.store.commit(setPin(await newPinLock(cryptography, key, pin), lockOf(app)))
        if (old) await assert.rejects(enterPin(app, old), /Wrong PIN/)
      },
      expect: next => next.set("settings", { pin }),
    }
  },
  toggleLock({ any, idOf, model }) {
    const { pin } = model.get("settings")
    const { name, locked } = any("note", isKept) ?? {}
    if (!pin || !name) return
    return {
      async run(app) {
        const key = await enterPin(app, pin)
        await app.store.commit(setNoteLocked(cryptography, key, idOf(name), !locked))
      },
      expect: next => next.set(name, { locked: !locked }),
    }
  },
  toggleAppLock({ model }) {
    const { pin, appLock } = model.get("settings")
    const switches = { appLock: !appLock }
    return pin && committing(setLockSwitches(switches), next => next.set("settings", switches))
  },
  resetPin: ({ model }) =>
    model.get("settings").pin &&
    committing(resetPin, next => {
      for (const { name } of next.all("note", it => it.locked)) next.drop(name)
      next.set("settings", { pin: null, appLock: false })
    }),
}
