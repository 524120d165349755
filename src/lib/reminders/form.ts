import { z } from "zod"

import type { BillTerms } from "@/lib/bills/terms"
import { addDays, dayOf } from "@/lib/dates/days"
import type { Ledger } from "@/lib/finance/ledger"
import {
  transactionFormSchema,
  transactionFormValues,
  type TransactionFormValues,
} from "@/lib/finance/transactionForm"
import { requiredText } from "@/lib/forms"
import type { Country } from "@/lib/money/country"
import { dayField, timeField } from "@/lib/records/schemas/fields"
import { reminderSchema } from "@/lib/records/schemas/reminder"
import type { Clock } from "@/lib/services/system"

import {
  isSameWhen,
  reminderFields,
  type PlanDraft,
  type ReminderFields,
  type When,
} from "./actions"
import { hasPassed, MORNING, TIME_HAS_PASSED } from "./timing"

export const TITLE_LIMIT = 500

/** What a new reminder's form can be opened with. With `bill`, it is the form of a bill. */
export type ReminderDraft = PlanDraft & { bill?: Partial<BillTerms> }

/** `bill` holds the money as typed. It counts for a finance reminder with an amount. */
export type ReminderFormValues = Omit<ReminderFields, "bill"> & { bill: TransactionFormValues }

interface FormContext {
  /** The reminder as it was when the form opened, unless it is new. */
  saved: ReminderFields | undefined
  draft: ReminderDraft
  country: Country
  clock: Clock
}

/** A time left as it was `saved` is neither checked nor sent on, since it may have rung by now. */
export function reminderFormSchema({
  saved,
  draft,
  country,
  clock,
}: FormContext): z.ZodType<Partial<ReminderFields>, ReminderFormValues> {
  const openedWith = (saved ?? draft).bill
  const isNew = (when: When): boolean => !saved || !isSameWhen(when, saved)
  const fields = reminderSchema
    .pick({ kind: true, repeat: true, linkedId: true })
    .extend({
      title: requiredText(TITLE_LIMIT, `Give ${openedWith ? "it" : "the reminder"} a title.`),
      date: dayField,
      time: timeField,
      bill: transactionFormSchema(country, openedWith).nullable(),
    })
    .refine(when => !isNew(when) || !hasPassed(`${when.date}T${when.time}`, clock.now()), {
      path: ["time"],
      message: TIME_HAS_PASSED,
    })
  return z
    .custom<ReminderFormValues>()
    .transform(({ bill, ...rest }) => {
      const isBill = openedWith ?? (rest.kind === "finance" && bill.amount.trim() !== "")
      return { ...rest, bill: isBill ? bill : null }
    })
    .pipe(fields)
    .transform(({ title, kind, linkedId, bill, ...when }) => ({
      title,
      kind,
      linkedId,
      ...(bill && { bill }),
      ...(isNew(when) && when),
      ...(when.date === draft.date && { repeatFrom: draft.repeatFrom }),
    }))
}

export function reminderFormValues(
  { saved, draft, country, clock }: FormContext,
  ledger: Ledger
): ReminderFormValues {
  const fields = saved ?? draftReminder({ ...draft, bill: undefined }, clock.now())
  const { bill } = saved ?? draft
  return {
    ...fields,
    kind: bill ? "finance" : fields.kind,
    bill: transactionFormValues(ledger, bill ?? {}, country, fields.date),
  }
}

/** A new reminder's fields. A time alone means its next coming; a later day alone, its morning. */
export function draftReminder(
  draft: PlanDraft & Pick<ReminderFields, "bill">,
  now: Date
): ReminderFields {
  const blank = reminderFields(undefined, now)
  const today = dayOf(now)
  const { title = "", repeat = "none", repeatFrom, bill } = draft
  const time = draft.time ?? (draft.date && draft.date > today ? MORNING : blank.time)
  const date = draft.date ?? (hasPassed(`${today}T${time}`, now) ? addDays(today, 1) : today)
  const kind = bill ? "finance" : blank.kind
  return { ...blank, title, kind, date, time, repeat, repeatFrom, bill }
}
