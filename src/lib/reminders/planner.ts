import { createStore, type StoreApi } from "zustand/vanilla"

import type { RecordStore } from "@/lib/records/store"
import { cached } from "@/lib/records/views"
import { createQueue } from "@/lib/scheduling"
import type { Unsubscribe } from "@/lib/services/system"

import { reconcile, type PlannerServices } from "./reconcile"

/** Why upcoming reminders won't arrive, or not on time. "unasked" can still be prompted for. */
export type DeliveryProblem = "unasked" | "denied" | "failed" | "inexact"

export interface Planner {
  problem: Omit<StoreApi<DeliveryProblem | null>, "setState">
  /** Plans now, after each change to a reminder and on each return to the app. */
  start(): Unsubscribe
  /** Resolves once the phone is in line with the records. It never rejects. */
  plan(): Promise<void>
  /** Plans if a reminder has come due or the last pass failed. */
  planIfDue(now: Date): void
  askForPermission(): Promise<void>
}

// After a restore, a new planner waits for the last pass of the old one.
const queueFor = cached((_store: RecordStore) => createQueue())

export function createPlanner(
  store: RecordStore,
  services: PlannerServices,
  offerExactAlarms: () => void = () => undefined
): Planner {
  const { reminderScheduler, notifications, clock, telemetry } = services
  const problem = createStore<DeliveryProblem | null>(() => null)
  const enqueue = queueFor(store)
  let waiting: Promise<void> | undefined
  let nextAt: Date | undefined
  /** The last pass that left every alarm set. */
  let armed: { at: Date; isExact: boolean } | undefined

  async function pass(): Promise<DeliveryProblem | null> {
    const [permission, isExact] = await Promise.all([
      reminderScheduler.permission(),
      notifications.isExact(),
    ])
    const isAllowed = permission === "granted"
    const at = clock.now()
    // Android's alarms don't outlive a force-stop, nor follow a change of access or a clock set back.
    const rearm = !armed || armed.isExact !== isExact || at < armed.at
    const outcome = await reconcile(store, services, { isAllowed, isExact, rearm })
    armed = isAllowed && !outcome.hasFailed ? { at, isExact } : undefined
    nextAt = outcome.nextAt

    if (nextAt && !isAllowed) return (await notifications.canAsk()) ? "unasked" : "denied"
    if (outcome.hasFailed) return "failed"
    return nextAt && !isExact ? "inexact" : null
  }

  function plan(): Promise<void> {
    return (waiting ??= enqueue(async () => {
      waiting = undefined
      const found = await pass().catch((error: unknown) => {
        telemetry.recordError(error)
        return "failed" as const
      })
      problem.setState(found, true)
    }))
  }

  async function askAndPlan(isFirstReminder: boolean): Promise<void> {
    const asking = enqueue(async () => {
      const canAsk = await notifications.canAsk()
      if (canAsk) await notifications.ask()
      return canAsk
    }).catch(telemetry.recordError)
    const hasAsked = await asking
    await plan()
    if ((hasAsked || isFirstReminder) && problem.getState() === "inexact") offerExactAlarms()
  }

  return {
    problem,
    plan,
    askForPermission: () => askAndPlan(false),
    planIfDue(now) {
      if (problem.getState() === "failed" || (nextAt && nextAt <= now)) void plan()
    },
    start() {
      const stops = [
        clock.onJump(plan),
        store.state.subscribe(({ records, generation }, before) => {
          if (!records || !before.records || generation !== before.generation) return
          const [now, earlier] = [records.reminders, before.records.reminders]
          if (now.size > earlier.size) void askAndPlan(earlier.size === 0)
          else if (now !== earlier) void plan()
        }),
      ]
      void plan()
      return () => stops.forEach(stop => stop())
    },
  }
}
