import { addDays, dayOf } from "@/lib/dates/days"
import { put } from "@/lib/records/changes"
import { newTask } from "@/lib/tasks/actions"

import type { AddSample } from "."

export const addSamplePlans: AddSample = store =>
  store.commit((_, now) => {
    const inDays = (count: number): string => addDays(dayOf(now), count)
    return [
      { title: "Return the library books", dueDate: inDays(-2) },
      { title: "Call the dentist", dueDate: inDays(0) },
      {
        title: "Pick up the parcel",
        notes: "Locker 14, by the station",
        dueDate: inDays(0),
        dueTime: "21:00",
      },
      { title: "Send the invoice", dueDate: inDays(1), dueTime: "10:00" },
      { title: "Book the car service", dueDate: inDays(6) },
      { title: "Sort the holiday photos" },
      { title: "Renew the bus pass", dueDate: inDays(-1), done: true, doneAt: now.toISOString() },
    ].map(fields => put("tasks", newTask(now, fields)))
  })
