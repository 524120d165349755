import { accountSchema, budgetSchema, categorySchema, transactionSchema } from "./finance"
import { noteSchema } from "./note"
import { reminderSchema } from "./reminder"
import { taskSchema } from "./task"
import { vaultDocSchema } from "./vaultDoc"

/** The shape of each collection's records. Checks what comes from outside, never start-up. */
export const recordSchemas = {
  notes: noteSchema,
  tasks: taskSchema,
  reminders: reminderSchema,
  vaultDocs: vaultDocSchema,
  accounts: accountSchema,
  categories: categorySchema,
  transactions: transactionSchema,
  budgets: budgetSchema,
}
