import type { Clock } from "@/lib/services/system"

import { addCommand } from "../workbench/controls"
import { createSignal } from "./signal"

const STORAGE_KEY = "pocketfold-clock-offset"
const MINUTE_MS = 60_000
const STEPS = { "+1 minute": 1, "+1 hour": 60, "+1 day": 1440, "+1 week": 10_080, "−1 hour": -60 }

const jumps = createSignal<void>()
let offset = Number(localStorage.getItem(STORAGE_KEY))

export function moveClock(milliseconds: number): void {
  offset += milliseconds
  localStorage.setItem(STORAGE_KEY, String(offset))
  jumps.emit()
}

/** Runs at the real pace, from wherever it was last moved to. */
export const clock: Clock = { now: () => new Date(Date.now() + offset), onJump: jumps.listen }

addCommand("moveClock", moveClock)
addCommand("setClock", (wallClock: string) =>
  moveClock(new Date(wallClock).getTime() - clock.now().getTime())
)
for (const [label, minutes] of Object.entries(STEPS)) {
  addCommand(label, () => moveClock(minutes * MINUTE_MS), { section: "Clock", label })
}
addCommand("resetClock", () => moveClock(-offset), { section: "Clock", label: "Real time" })
