import { addDays, addMonths, dayOf, monthOf } from "@/lib/dates/days"
import { newId } from "@/lib/ids"
import { put } from "@/lib/records/changes"
import { catchUpTo, startingAt } from "@/lib/reminders/timing"
import { saveTask } from "@/lib/tasks/actions"

import type { AddSample } from "."

export const addSamplePlans: AddSample = store =>
  store.commit((records, now) => {
    const inDays = (count: number): string => addDays(dayOf(now), count)
    const tasks = [
      { title: "Return the library books", dueDate: inDays(-2) },
      { title: "Call the dentist", dueDate: inDays(0) },
      {
        title: "Pick up the parcel",
        notes: "Locker 14, by the station",
        dueDate: inDays(0),
        dueTime: "21:00",
      },
      { title: "Send the invoice", dueDate: inDays(1), dueTime: "10:00", reminder: 60 },
      { title: "Put the bins out", dueDate: inDays(3), repeat: "weekly" as const },
      { title: "Book the car service", dueDate: inDays(6) },
      { title: "Sort the holiday photos" },
      { title: "Renew the bus pass", dueDate: inDays(-1), done: true, doneAt: now.toISOString() },
    ]
    const reminders = [
      ["Take vitamin D", "personal", `${inDays(-12)}T08:00`, "daily"],
      ["Eye test", "appointment", `${inDays(2)}T15:30`, "none"],
      [
        "Check the card statement",
        "finance",
        `${addMonths(monthOf(inDays(0)), 1)}-01T09:00`,
        "monthly",
      ],
      ["Haircut", "appointment", `${inDays(-3)}T17:00`, "none"],
    ] as const
    return [
      ...tasks.flatMap(fields => saveTask(newId(), fields)(records, now)),
      ...reminders.map(([title, kind, firstAt, repeat]) => {
        const timing = startingAt(firstAt, repeat)
        return put(
          "reminders",
          catchUpTo(now)({ id: newId(), title, kind, linkedId: null, ...timing })
        )
      }),
    ]
  })
