import type { Repeat } from "@/lib/reminders/repeat"

export type Direction = "expense" | "income"
export type CaptureKind = Direction | "task" | "reminder" | "note"
export type CaptureRepeat = Exclude<Repeat, "none">

/** A day as it was named, before it is known whether it lies ahead or behind. */
export interface NamedDay {
  day?: string
  /** How often such a day comes round: "Friday" weekly, "the 5th" monthly, "5 May" yearly. */
  cycle?: CaptureRepeat
}

export interface NamedTime {
  time?: string
  /** The evening's reading of an hour given without am or pm. */
  laterTime?: string
  /** The time comes from a word such as "evening". */
  isRoughTime?: boolean
}

export interface CaptureContext {
  now: Date
  countryCode: string
  /** The owner's own choice, which replaces the guess. */
  kind?: CaptureKind
  /** Tips a doubtful line towards money. */
  isKnownPayee?: (title: string) => boolean
  /** Makes it income, where the words don't say which way the money went. */
  isKnownPayer?: (title: string) => boolean
}

export interface Capture {
  kind: CaptureKind
  /** Empty when the text holds only an amount, a date or a command. */
  title: string
  /** What a note holds besides its title. */
  body?: string
  amountMinor?: number
  /** Stands in for `amountMinor` when the amount can't be saved as written, and says why. */
  amountProblem?: string
  /** Whether a reminder's amount is to be paid or received. */
  direction?: Direction
  date?: string
  time?: string
  repeat?: CaptureRepeat
  /** The day to count a repeat from, when `date` is only a short month's stand-in for it. */
  repeatFrom?: string
  /** A sentence for the owner on why the text was not read as they might expect. */
  notice?: string
}
