import AlarmClock from "lucide-react-native/icons/alarm-clock"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"

import { askToConfirm } from "@/components/sheets/askToConfirm"
import { PlannerContext } from "@/hooks/reminders/usePlanner"
import { useNow } from "@/hooks/useNow"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { createPlanner } from "@/lib/reminders/planner"
import type { Services } from "@/lib/services"

import { deliveryAdvice } from "./deliveryAdvice"
import { useNotificationResponses } from "./useNotificationResponses"

async function offerExactAlarms({ notifications, telemetry }: Services): Promise<void> {
  const { message, button } = deliveryAdvice.inexact
  const isWanted = await askToConfirm({
    title: "Ring right on time?",
    message,
    icon: AlarmClock,
    confirmLabel: button,
    cancelLabel: "Not now",
  })
  if (isWanted) await notifications.openSettings("alarms").catch(telemetry.recordError)
}

/** Keeps the phone's notifications in line with the reminders, and acts on their taps. */
export function ReminderDelivery({ children }: { children: ReactNode }): ReactElement {
  const store = useRecordStore()
  const services = useServices()
  const now = useNow()
  const [planner] = useState(() => createPlanner(store, services, () => offerExactAlarms(services)))

  useEffect(() => planner.start(), [planner])
  useEffect(() => planner.planIfDue(now), [planner, now])
  useNotificationResponses()

  return <PlannerContext value={planner}>{children}</PlannerContext>
}
