import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from "react"

import { useIsAppLocked } from "@/hooks/locks/useIsAppLocked"
import { showNotice } from "@/hooks/notices"
import { useCommit } from "@/hooks/useCommit"
import { useDrawer } from "@/hooks/useDrawer"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { countDue } from "@/lib/bills/openDays"
import { isBill } from "@/lib/bills/terms"
import { dayOf } from "@/lib/dates/days"
import { endSnooze, SNOOZE_MINUTES, snoozeReminder } from "@/lib/reminders/actions"
import { readNotificationId } from "@/lib/reminders/notificationIds"
import type { NotificationResponse } from "@/lib/services/reminders"
import { setTaskDone } from "@/lib/tasks/actions"
import { taskOwning } from "@/lib/tasks/reminder"

import { useOpenReminder } from "./useOpenReminder"

/** Acts once on each tap on a notification or its buttons, as soon as the app is unlocked. */
export function useNotificationResponses(): void {
  const { notifications, foreground, clock } = useServices()
  const store = useRecordStore()
  const commit = useCommit()
  const drawer = useDrawer()
  const openReminder = useOpenReminder()
  const isLocked = useIsAppLocked()
  // A tap can be heard before the return to the app, which is when the lock comes down.
  const presence = useSyncExternalStore(foreground.onChange, foreground.current)
  const [heard, setHeard] = useState<NotificationResponse[]>([])
  const handled = useRef(new Set<string>())

  const actOn = useEffectEvent(async ({ notificationId, action }: NotificationResponse) => {
    const { reminders, tasks } = store.records()
    const reminder = reminders.get(readNotificationId(notificationId).reminderId)
    if (!reminder) return showNotice("That reminder has been deleted.")
    const task = taskOwning(reminder, tasks)
    if (action !== "open" && isBill(reminder) && countDue(reminder, dayOf(clock.now())) === 0)
      showNotice("Nothing is due for that now.")
    // Done on a bill asks first: money is never recorded, or let go, unseen.
    else if (action === "open" || (action === "done" && isBill(reminder))) {
      drawer.close()
      openReminder(reminder)
    } else if (reminder.status === "cancelled") showNotice("That task is already done.")
    else if (action === "snooze")
      await commit(snoozeReminder(reminder.id), { undo: `Snoozed for ${SNOOZE_MINUTES} minutes` })
    else if (task) await commit(setTaskDone(task.id, true), { undo: "Task done" })
    else if (await commit(endSnooze(reminder.id))) showNotice("Reminder done")
  })

  useEffect(
    () => notifications.onResponse(response => setHeard(earlier => [...earlier, response])),
    [notifications]
  )
  useEffect(() => {
    if (isLocked || presence !== "active") return
    for (const response of heard) {
      const key = `${response.notificationId} ${response.ring}`
      if (handled.current.has(key)) continue
      handled.current.add(key)
      void actOn(response)
    }
  }, [heard, isLocked, presence])
}
