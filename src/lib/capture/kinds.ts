import type { CollectionName } from "@/lib/records/collections"

import type { CaptureKind } from "./types"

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
