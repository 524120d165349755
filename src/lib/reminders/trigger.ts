import type { Repeat } from "./repeat"

interface TimeOfDay {
  hour: number
  minute: number
}

/** When the system rings. Its weekdays start at 1 for Sunday, and its months at 0. */
export type Trigger =
  | { type: "date"; date: number }
  | ({ type: "daily" } & TimeOfDay)
  | ({ type: "weekly"; weekday: number } & TimeOfDay)
  | ({ type: "monthly"; day: number } & TimeOfDay)
  | ({ type: "yearly"; month: number; day: number } & TimeOfDay)

export function triggerFor(fireAt: Date, repeat: Repeat): Trigger {
  const time = { hour: fireAt.getHours(), minute: fireAt.getMinutes() }
  switch (repeat) {
    case "none":
      return { type: "date", date: fireAt.getTime() }
    case "daily":
      return { type: repeat, ...time }
    case "weekly":
      return { type: repeat, weekday: fireAt.getDay() + 1, ...time }
    case "monthly":
      return { type: repeat, day: fireAt.getDate(), ...time }
    case "yearly":
      return { type: repeat, month: fireAt.getMonth(), day: fireAt.getDate(), ...time }
  }
}
