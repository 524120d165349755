import type { DecimalMark } from "@/lib/money/country"
import type { ReportProgress } from "@/lib/progress"

export type DateOrder = "dmy" | "mdy" | "ymd"
export type Direction = "in" | "out"
export type Question = "columns" | "dateOrder" | "sign"
/** What the file can't settle. The first five are the causes of the `columns` question. */
export type Doubt =
  "roles" | "decimalMark" | "currency" | "otherTable" | "unreadable" | "dateOrder" | "sign"

/** Any number of columns may be `note` or `ignore`. Of the others, the first counts. */
export type ColumnRole =
  | "date"
  | "amount"
  | "moneyOut"
  | "moneyIn"
  | "direction"
  | "fee"
  | "balance"
  | "note"
  | "category"
  | "account"
  | "toAccount"
  | "currency"
  | "status"
  | "ignore"

export const MONEY_ROLES: ColumnRole[] = ["amount", "moneyOut", "moneyIn", "fee", "balance"]

export interface StatementOptions {
  /** Every `amountMinor` has this many decimals. */
  decimals: number
  dateOrder?: DateOrder
  /** What a positive amount means where no heading, flag or balance gives its direction. */
  positiveIs?: Direction
  /** One for each of the statement's `columns`. Answers the `columns` question. */
  roles?: readonly ColumnRole[]
  /** Settles amounts such as "1.234". */
  decimalMark?: DecimalMark
  /** Of several currencies, the one whose rows are wanted. Null takes all as written. */
  currency?: string | null
  /** The owner knows that a second table or many unreadable rows are left out. */
  acceptsGaps?: boolean
  report?: ReportProgress
}

export interface StatementRow {
  /** Where the row starts in the file, from 1. */
  line: number
  date: string
  /** Money out is negative. */
  amountMinor: number
  note: string
  category?: string
  account?: string
  /** Set on a transfer, which is money out of `account`. */
  toAccount?: string
  currency?: string
}

export interface SkippedRow {
  line: number
  /** The start of the row, to know it by. */
  text: string
  /** A sentence for the owner. */
  reason: string
}

export interface StatementColumn {
  /** Empty where the file has none. */
  heading: string
  samples: string[]
  role: ColumnRole
}

export interface Statement {
  rows: StatementRow[]
  questions: Question[]
  /** Each stays until its own option answers it. */
  doubts: Doubt[]
  /** The file's own values, to ask with. `signedRow` is one whose direction `positiveIs` gave. */
  examples: { date?: string; amount?: string; signedRow?: StatementRow }
  /** Most used first. */
  currencies: string[]
  /** Whether Pocketfold wrote the file. */
  isOwn: boolean
  skipped: SkippedRow[]
  columns: StatementColumn[]
  /** Null when no choice would change a row, as with month names. */
  dateOrder: DateOrder | null
  /** Null when no choice would change a row, as with debit and credit columns. */
  positiveIs: Direction | null
  decimalMark: DecimalMark
  /** If more than the `decimals` asked for, the finer rows were skipped: read again with this. */
  decimalsNeeded: number
}

/** A choice about the file. A guess needs the owner's word. */
export interface Finding<Value> {
  value: Value
  isGuess: boolean
}
