import dayjs from "dayjs"

// Days (`YYYY-MM-DD`), months (`YYYY-MM`) and times (`HH:mm`) are wall-clock strings.

export function dayOf(instant: Date | string): string {
  return dayjs(instant).format("YYYY-MM-DD")
}

export function timeOf(instant: Date | string): string {
  return dayjs(instant).format("HH:mm")
}

export function monthOf(day: string): string {
  return day.slice(0, 7)
}

/** The instant of a wall-clock time in the current time zone. */
export function instantAt(day: string, time: string): Date {
  return dayjs(`${day}T${time}`).toDate()
}

// Arithmetic starts from noon, which no clock change skips.
export function addDays(day: string, count: number): string {
  return dayjs(`${day}T12:00`).add(count, "day").format("YYYY-MM-DD")
}

export function addMonths(month: string, count: number): string {
  return dayjs(`${month}-01T12:00`).add(count, "month").format("YYYY-MM")
}

export interface DayChoice {
  label: string
  value: string
}

/** "Next week" is the coming Monday, or the one after when that is tomorrow. */
export function comingDays(today: string): DayChoice[] {
  return [
    { label: "Today", value: today },
    { label: "Tomorrow", value: addDays(today, 1) },
    { label: "Next week", value: addDays(today, 8 - dayjs(today).day()) },
  ]
}

export function recentDays(today: string): DayChoice[] {
  return [
    { label: "Today", value: today },
    { label: "Yesterday", value: addDays(today, -1) },
  ]
}
