import { billWords } from "@/lib/bills/words"
import type { CollectionName } from "@/lib/records/collections"

import type { Capture, CaptureKind } from "./types"

/** What each kind is called, and where it is kept. */
export const captureKinds = {
  expense: { label: "Expense", module: "Finance", collection: "transactions" },
  income: { label: "Income", module: "Finance", collection: "transactions" },
  task: { label: "Task", module: "Tasks", collection: "tasks" },
  reminder: { label: "Reminder", module: "Reminders", collection: "reminders" },
  note: { label: "Note", module: "Notes", collection: "notes" },
} as const satisfies Record<
  CaptureKind,
  { label: string; module: string; collection: CollectionName }
>

type Reading = Pick<Capture, "kind" | "direction">
type Module = (typeof captureKinds)[CaptureKind]["module"]

/** The same for a reading, in which a reminder with an amount is a bill. */
export function describeKind({ kind, direction }: Reading): {
  label: string
  module: Module
} {
  return direction ? { label: billWords[direction].name, module: "Finance" } : captureKinds[kind]
}

/** "Added to Tasks", "Bill added to Finance". */
export function describeSaved(reading: Reading): string {
  const { label, module } = describeKind(reading)
  return module.startsWith(label) ? `Added to ${module}` : `${label} added to ${module}`
}
