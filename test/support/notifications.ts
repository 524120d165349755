import { toLists } from "@/lib/records/collections"
import { createPlanner } from "@/lib/reminders/planner"

import { createMemoryNotifications } from "../../dev/standIns/memoryNotifications"
import { createTestClock, openTestStore } from "./records"

/** The phone's scheduler in memory. `system` holds its settings, and `list.alarms` what is pending. */
function createTestNotifications(clock, permission = "granted") {
  const system = { permission, answer: "granted", prompts: 0, isInexact: false, fails: false }
  const list = { alarms: [] }
  const settings = {
    permission: () => system.permission,
    isInexact: () => system.isInexact,
    failsScheduling: () => system.fails,
    openSettings: async () => {},
    async ask() {
      system.prompts++
      system.permission = system.answer
    },
  }
  return { ...createMemoryNotifications(clock, settings, list), system, list }
}

/** A fresh install with its planner running. Each step resolves once planning has settled. */
export async function openPlannedPhone({
  start = "2027-03-10T10:00",
  permission = "granted",
} = {}) {
  const { store, reopen, ...services } = await openTestStore({ clock: createTestClock(start) })
  let stop = () => {}
  const phone = {
    ...services,
    ...createTestNotifications(services.clock, permission),
    store,
    planner: null,
    async settle() {
      await phone.planner.plan()
      await new Promise(resolve => setImmediate(resolve))
    },
    async act(action) {
      await phone.store.commit(action, { undo: "Changed" })
      await phone.settle()
    },
    async undo() {
      await phone.store.undo()
      await phone.settle()
    },
    async restart() {
      stop()
      phone.store = await reopen()
      phone.planner = createPlanner(phone.store, phone)
      stop = phone.planner.start()
      await phone.settle()
    },
    backUp: () => structuredClone(toLists(phone.store.records())),
    async restore(lists) {
      await phone.store.replaceAll(lists)
      await phone.restart()
    },
    /** Moves the clock while the app sleeps, and gives what rang meanwhile. */
    sleepUntil(time) {
      services.clock.set(time)
      return phone.ringDue()
    },
    problem: () => phone.planner.problem.getState(),
    reminders: () => phone.store.records().reminders.all(),
    tasks: () => phone.store.records().tasks.all(),
  }
  await phone.restart()
  return phone
}
