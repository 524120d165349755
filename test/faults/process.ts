import { vi } from "vitest"

import { startStaging } from "@/lib/vault/folder"

const PARTS = ["storage", "files", "keychain", "scheduler"]

export const CALM = {
  /** The odds, at each call, that the process is killed. */
  kill: 0,
  /** The odds that a call to one of the `failing` parts fails, and how many then fail in a row. */
  fail: 0,
  failing: PARTS,
  streak: 1,
  /** The bytes left on the disk, and whether the system reports so few. */
  room: Infinity,
  admitsIt: false,
}

export function randomTrouble(dice) {
  // High odds strike a step's first calls, and low ones reach the end of a long step.
  const odds = dice.oneOf([0.6, 0.3, 0.1, 0.03])
  const failures = {
    fail: odds,
    failing: dice.oneOf([PARTS, PARTS, ["storage"], ["files"]]),
    streak: dice.oneOf([1, 2, Infinity]),
  }
  const fullDisk = { room: dice.below(dice.oneOf([100, 5000, 2e6])), admitsIt: dice.chance(0.3) }
  const kills = { kill: odds }
  const mixes = [kills, kills, failures, failures, fullDisk, { ...failures, kill: odds / 2 }]
  return { ...CALM, ...dice.oneOf(mixes) }
}

/** One run of the app. Once it is killed no call starts or answers, so no clean-up can run. */
export function createProcess(dice, space) {
  let trouble = CALM
  let blows = []
  let isDead = false
  let onKill = () => {}
  const silence = () => new Promise(() => {})

  function kill() {
    isDead = true
    onKill()
  }

  async function call(part, name, perform) {
    // Calls take uneven time, so that upkeep and the owner's actions interleave in many ways.
    for (let ticks = dice.oneOf([0, 0, 3, 30]); ticks > 0; ticks--) await null
    if (isDead) return silence()
    const isKilled = dice.chance(trouble.kill)
    const isInStreak = blows.length % trouble.streak > 0
    const fails = trouble.failing.includes(part) && (isInStreak || dice.chance(trouble.fail))
    if (!isKilled && !fails) return perform()

    const lands = dice.chance(0.5)
    blows.push(`${name} ${isKilled ? "killed" : "failed"} ${lands ? "after" : "before"} landing`)
    if (isKilled) kill()
    if (lands) await perform().catch(() => {})
    if (isDead) return silence()
    throw new Error(`${name} failed`)
  }

  return {
    isDead: () => isDead,
    /** What has gone wrong since the last `face`. */
    blows: () => (space.refusals > 0 || space.admitsIt ? [...blows, "disk full"] : blows),
    face(next) {
      trouble = next
      blows = []
      Object.assign(space, { left: next.room, admitsIt: next.admitsIt, refusals: 0 })
    },
    /** The service, with each of its calls open to the trouble. */
    expose: (part, service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, member]) => [
          name,
          typeof member === "function"
            ? (...input) => call(part, name, () => member(...input))
            : member,
        ])
      ),
    attempt: work =>
      new Promise(resolve => {
        onKill = () => resolve({ outcome: "killed" })
        if (isDead) return onKill()
        work().then(
          result => resolve({ outcome: "acknowledged", result }),
          error => resolve({ outcome: "failed", error })
        )
      }),
    async end() {
      kill()
      await settle()
      // The list of staged files lives in a module, which a real kill would take with it.
      for (const { value } of vi.mocked(startStaging).mock.results) value.release()
      vi.clearAllMocks()
    },
  }
}

/** No service waits for a timer or a thread, so one turn of the event loop finishes all upkeep. */
export const settle = () => new Promise(resolve => setImmediate(resolve))
