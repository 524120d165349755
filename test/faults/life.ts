import assert from "node:assert/strict"

import { UserFacingError } from "@/lib/errors"
import { sweepOrphans } from "@/lib/vault/folder"

import { checkFiles, checkNotifications, checkSecrets, checkStorage, requireOneOf } from "./checks"
import { observe } from "./observe"
import { CALM, createProcess, randomTrouble, settle } from "./process"
import { chooseStep } from "./steps"
import { createWorld } from "./world"

const TROUBLE_ODDS = 0.45
const STEPS_SHOWN = 12

/** On a phone a step can take minutes, so a sweep may fall anywhere in it. */
async function sweepAfter(ticks, { store, services }) {
  while (ticks-- > 0) await null
  await sweepOrphans(store, services.files).catch(services.telemetry.recordError)
}

/** Takes one phone from a fresh install through `length` steps, and counts what happens. */
export async function live({ seed, length, isLarge }, count: (event: string) => void) {
  const world = createWorld(seed, isLarge)
  const { dice, phone } = world
  const story = []
  const passed = new Map()
  let running
  /** The states that unacknowledged actions would have led to, since the last acknowledged write. */
  let maybe = []

  function look(allowed) {
    world.seen = observe(world.app.store.records(), phone.disk.contents)
    world.model = requireOneOf(allowed, world.seen.model)
  }

  async function launch(trouble) {
    await running?.end()
    running = createProcess(dice, phone.disk.space)
    running.face(trouble)
    const { result, error } = await running.attempt(() => phone.launch(running))
    await settle()
    story.push(["launch", ...running.blows()].join(", "))
    assert.ifError(error)
    world.app = result
  }

  async function restart() {
    const allowed = [world.model, ...maybe]
    // Sometimes before the app has had the chance to tidy up.
    if (dice.chance(0.3)) checkSecrets(phone, allowed)
    while (dice.chance(0.2)) await launch(randomTrouble(dice))
    await launch(CALM)
    const { problem, damaged } = world.app.store.state.getState()
    assert.deepEqual({ problem, damaged }, { problem: null, damaged: [] }, "The data is damaged")
    look(allowed)
    checkStorage(phone.disk, passed)
    checkFiles(phone.disk, world.app.store.records())
    checkNotifications(world)
    checkSecrets(phone, [world.model])
    count("restarts")
    if (maybe.length > 0) count(world.model === allowed[0] ? "wholly absent" : "wholly there")
    maybe = []
    world.beforeUndo = null
  }

  async function takeStep() {
    const [name, step] = chooseStep(world)
    const before = world.model
    const after = before.copy()
    step.expect?.(after)

    running.face(dice.chance(TROUBLE_ODDS) ? randomTrouble(dice) : CALM)
    if (dice.chance(0.2)) void sweepAfter(dice.below(400), world.app)
    const { outcome, error } = await running.attempt(() => step.run(world.app))
    story.push([`${name}: ${outcome}`, ...running.blows()].join(", "))
    count(outcome)
    if (outcome === "acknowledged") {
      assert(!step.isRefused, "The action should have been refused")
      count(name)
      world.model = after
      if (!step.isUpkeep) {
        maybe = []
        world.beforeUndo = step.offersUndo ? before : null
      }
    } else if (step.expect) maybe.push(after)
    if (outcome === "failed") {
      const isRefusal = step.isRefused && error instanceof UserFacingError
      const hasCause = isRefusal || running.blows().length > 0
      if (!hasCause || error instanceof assert.AssertionError) throw error
      phone.telemetry.recordError(error)
    }

    // Otherwise the next step meets this one's upkeep half way.
    if (dice.chance(0.7)) await settle()
    if (!running.isDead()) look([world.model])
    if (running.isDead() || dice.chance(outcome === "failed" ? 0.3 : 0.02)) await restart()
  }

  try {
    await restart()
    for (let taken = 0; taken < length; taken++) await takeStep()
    await restart()
    await running.end()
  } catch (cause) {
    const lastSteps = story.slice(-STEPS_SHOWN).join("\n")
    throw new Error(`SEED=${seed} fails after:\n${lastSteps}`, { cause })
  }
}
