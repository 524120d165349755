import fc from "fast-check"
import { expect, test, vi } from "vitest"

import { live } from "./life"
import { stepNames } from "./steps"

vi.mock("@/lib/vault/folder", { spy: true })

const USUAL_STEPS = 2500
const STEPS = Number(process.env.FAULT_STEPS ?? USUAL_STEPS)
const LARGE_EVERY = 9

test(
  `nothing is lost, half done or leaked in ${STEPS} troubled steps`,
  { timeout: 60_000 + STEPS * 30 },
  async () => {
    const tally = {}
    const count = event => void (tally[event] = (tally[event] ?? 0) + 1)
    for (let left = STEPS, { seed } = fc.readConfigureGlobal(); left > 0; seed++) {
      const isLarge = seed % LARGE_EVERY === 0
      const length = Math.min(left, isLarge ? 25 : 300)
      await live({ seed, length, isLarge }, count)
      left -= length
    }
    if (process.env.FAULT_STEPS) console.table(tally)

    expect(tally.restarts).toBeGreaterThan(0)
    const events = [...stepNames, "failed", "killed", "wholly there", "wholly absent"]
    if (STEPS >= USUAL_STEPS) expect(events.filter(event => !tally[event])).toEqual([])
  }
)
