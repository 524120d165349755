import { notificationButtons } from "@/lib/reminders/labels"
import type { NotificationResponse, ReminderServices } from "@/lib/services/reminders"

import { addChoice, addCommand, addSwitch, knobValues, setKnob } from "../workbench/controls"
import { askOnSystemCard } from "../workbench/SystemCards"
import { clock, moveClock } from "./clock"
import { createMemoryNotifications, type Alarm, type Delivered } from "./memoryNotifications"

const ALARMS_KEY = "pocketfold-alarms"
const LAUNCH_TAP_KEY = "pocketfold-launch-tap"
const section = "Notifications"

const permission = addChoice("notificationPermission", { section, label: "Permission" }, [
  "not asked",
  "granted",
  "denied",
])
const isInexact = addSwitch("inexactAlarms", { section, label: "Exact alarms are off" })
const failsScheduling = addSwitch("failScheduling", { section, label: "Scheduling fails" })
const startsCold = addSwitch("coldStart", { section, label: "A tap starts the app afresh" })

// The phone keeps its list while the app restarts.
const keptList = {
  get alarms(): Alarm[] {
    return JSON.parse(localStorage.getItem(ALARMS_KEY) ?? "[]")
  },
  set alarms(alarms: Alarm[]) {
    localStorage.setItem(ALARMS_KEY, JSON.stringify(alarms))
  },
}

async function askToAllow(title: string): Promise<void> {
  const answer = await askOnSystemCard(title, "Allow Pocketfold to send you notifications?", [
    { action: "granted", label: "Allow" },
    { action: "denied", label: "Don’t allow" },
  ])
  if (answer) setKnob("notificationPermission", answer)
}

async function openSettings(page: "notifications" | "alarms"): Promise<void> {
  if (page === "notifications") return askToAllow("System settings")
  const answer = await askOnSystemCard("System settings", "Allow alarms and reminders?", [
    { action: "allow", label: "Allow" },
  ])
  if (answer) setKnob("inexactAlarms", false)
}

export function createReminderServices(): ReminderServices {
  const ask = (): Promise<void> => askToAllow("Permission")
  const { reminderScheduler, notifications, ringDue, respond } = createMemoryNotifications(
    clock,
    { permission, isInexact, failsScheduling, ask, openSettings },
    keptList
  )

  async function show(notification: Delivered): Promise<void> {
    const action = await askOnSystemCard<NotificationResponse["action"]>(
      `Notification: ${notification.title}`,
      notification.body,
      [{ action: "open", label: "Open" }, ...notificationButtons]
    )
    if (!action) return
    if (!startsCold()) return respond(notification, action)
    localStorage.setItem(LAUNCH_TAP_KEY, JSON.stringify([notification, action]))
    location.reload()
  }
  const ring = (): void => ringDue().forEach(show)
  clock.onJump(ring)
  setInterval(ring, 500)
  ring()

  const launchTap = localStorage.getItem(LAUNCH_TAP_KEY)
  localStorage.removeItem(LAUNCH_TAP_KEY)
  if (launchTap) respond(...(JSON.parse(launchTap) as Parameters<typeof respond>))

  // On a phone these are changed in the system's settings, so a return to the app follows.
  knobValues.subscribe((now, before) => {
    if (["notificationPermission", "inexactAlarms"].some(id => now[id] !== before[id])) moveClock(0)
  })
  addCommand("pendingNotifications", () => keptList.alarms)
  return { reminderScheduler, notifications }
}
