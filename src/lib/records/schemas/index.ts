import { accountSchema, categorySchema, transactionSchema } from "./finance"
import { noteSchema } from "./note"
import { taskSchema } from "./task"

/** The shape of each collection's records. Checks what comes from outside, never start-up. */
export const recordSchemas = {
  notes: noteSchema,
  tasks: taskSchema,
  accounts: accountSchema,
  categories: categorySchema,
  transactions: transactionSchema,
}
