import { attachmentSchema } from "./attachment"
import { accountSchema, budgetSchema, categorySchema, transactionSchema } from "./finance"
import { folderSchema, noteSchema } from "./note"
import { reminderSchema } from "./reminder"
import { taskSchema } from "./task"
import { vaultDocSchema } from "./vaultDoc"

/** The shape of each collection's records. Checks what comes from outside, never start-up. */
export const recordSchemas = {
  notes: noteSchema,
  folders: folderSchema,
  tasks: taskSchema,
  reminders: reminderSchema,
  vaultDocs: vaultDocSchema,
  attachments: attachmentSchema,
  accounts: accountSchema,
  categories: categorySchema,
  transactions: transactionSchema,
  budgets: budgetSchema,
}
