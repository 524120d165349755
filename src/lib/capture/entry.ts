import { dayOf } from "@/lib/dates/days"
import { categoriesOfType } from "@/lib/finance/categories"
import type { Ledger } from "@/lib/finance/ledger"
import { preparePayees, recallPayee } from "@/lib/finance/payees"
import { lastAccountId } from "@/lib/finance/transactions"
import { hasPassed, TIME_HAS_PASSED } from "@/lib/reminders/timing"
import { createPacer } from "@/lib/scheduling"
import { searchTerms } from "@/lib/search/fold"

import { guessCategoryId } from "./categories"
import { readCapture } from "./read"
import type { Capture, CaptureContext, Direction } from "./types"

/** What quick add would save: the text's reading, under the owner's habits and picks. */
export interface Entry extends Capture {
  /** Set for a transaction or a bill. */
  money?: { type: Direction; categoryId: string | null; accountId: string }
}

/** What the owner set with the chips. A field that is present but undefined was cleared. */
export type Picks = Partial<
  Pick<Capture, "kind" | "amountMinor" | "date" | "time" | "repeat"> & {
    categoryId: string | null
    accountId: string
  }
>

export type EntryContext = Pick<CaptureContext, "now" | "countryCode"> & { ledger: Ledger }

function read(text: string, { kind }: Picks, { ledger, ...context }: EntryContext): Capture {
  return readCapture(text, {
    ...context,
    kind,
    isKnownPayee: title => recallPayee(ledger, title) !== null,
    isKnownPayer: title =>
      recallPayee(ledger, title, "income") !== null && !recallPayee(ledger, title, "expense"),
  })
}

/** A category of the owner's own that the title names, or else the likeliest built-in one. */
function firstGuess({ categories }: Ledger, title: string, type: Direction): string | null {
  const offered = categoriesOfType(categories, type).filter(category => !category.hidden)
  const spaced = (text: string): string => ` ${searchTerms(text).join(" ")} `
  const words = spaced(title)
  const named = offered.filter(({ name }) => words.includes(spaced(name)))
  const guessed = guessCategoryId(title, type)
  const category =
    named.find(({ builtIn }) => !builtIn) ?? offered.find(({ id }) => id === guessed) ?? named.at(0)
  return category?.id ?? null
}

function moneyFor(title: string, type: Direction, picks: Picks, ledger: Ledger): Entry["money"] {
  const habit = recallPayee(ledger, title, type)
  const keepsPick =
    picks.categoryId === null || ledger.categories.get(picks.categoryId)?.type === type
  return {
    type,
    categoryId: keepsPick
      ? (picks.categoryId ?? null)
      : (habit?.categoryId ?? firstGuess(ledger, title, type)),
    accountId:
      ledger.accounts.get(picks.accountId)?.id ?? habit?.accountId ?? lastAccountId(ledger),
  }
}

export function readEntry(text: string, picks: Picks, context: EntryContext): Entry {
  const { categoryId, accountId, ...overrides } = picks
  const reading = read(text, picks, context)
  const entry: Entry = { ...reading, ...overrides }
  // Only a task can do without a date, and only while it has neither time nor repeat.
  if (entry.kind !== "task") entry.time ??= reading.time
  if (entry.kind !== "task" || entry.time || entry.repeat)
    entry.date ??= reading.date ?? dayOf(context.now)
  if (picks.amountMinor) entry.amountProblem = undefined
  if (entry.notice === TIME_HAS_PASSED) entry.notice = undefined
  if (entry.kind === "reminder" && hasPassed(`${entry.date}T${entry.time}`, context.now))
    entry.notice = TIME_HAS_PASSED
  if ("date" in picks || "repeat" in picks) entry.repeatFrom = undefined
  const type = entry.kind === "expense" || entry.kind === "income" ? entry.kind : entry.direction
  if (type) entry.money = moneyFor(entry.title, type, { categoryId, accountId }, context.ledger)
  return entry
}

const TYPED_FIELDS = ["amountMinor", "date", "time", "repeat"] as const

/** The latest word wins: a pick is dropped once an edit makes the text say something new about it. */
export function picksAfterEdit(
  picks: Picks,
  [earlierText, text]: [string, string],
  context: EntryContext
): Picks {
  if (text.trim() === "") return {}
  const contested = TYPED_FIELDS.filter(field => field in picks)
  if (contested.length === 0) return picks
  const [before, after] = [earlierText, text].map(each => read(each, picks, context))
  const kept = { ...picks }
  for (const field of contested) if (before[field] !== after[field]) delete kept[field]
  if (before.amountProblem !== after.amountProblem) delete kept.amountMinor
  return kept
}

// Between them they reach every pattern, and a pattern is compiled at its first use.
const REHEARSALS = [
  "tea 2.50 yesterday",
  "remind me to pay rent 900 every month on the 1st at 5pm",
  "Rs 40.00 debited from A/c XX1234 on 01-02-27 to SHOP. Avl Bal Rs 500.00",
]

/** Does the slow part of a first reading ahead of it, a slice at a time. */
export async function prepareReading(context: EntryContext): Promise<void> {
  const pace = createPacer()
  for (const text of REHEARSALS) {
    await pace()
    readCapture(text, context)
  }
  await preparePayees(context.ledger.transactions)
}
