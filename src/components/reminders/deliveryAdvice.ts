import type { DeliveryProblem } from "@/lib/reminders/planner"

interface Advice {
  title: string
  message: string
  button: string
}

export const deliveryAdvice: Record<DeliveryProblem, Advice> = {
  unasked: {
    title: "Notifications are off",
    message: "Your reminders are saved, but can’t ring until you allow notifications.",
    button: "Turn on",
  },
  denied: {
    title: "Notifications are off",
    message: "Your reminders are saved, but can’t ring until you allow notifications in settings.",
    button: "Open settings",
  },
  failed: {
    title: "Some reminders may not ring",
    message: "They are saved, but the phone couldn’t schedule them. Pocketfold will keep trying.",
    button: "Open settings",
  },
  inexact: {
    title: "Reminders may be late",
    message:
      "Android can hold a reminder back for up to an hour unless you allow alarms and reminders.",
    button: "Open settings",
  },
}
