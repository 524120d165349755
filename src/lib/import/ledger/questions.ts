import type { DateFormat } from "@/lib/dates/format"
import { toMoney } from "@/lib/money/amount"
import type { Country, DecimalMark } from "@/lib/money/country"
import { formatMoney } from "@/lib/money/format"
import { countOf, startOf } from "@/lib/text"

import { readDate } from "../statement/dates"
import type { DateOrder, Doubt, StatementColumn, StatementOptions } from "../statement/types"
import type { Source } from "./source"

/** What the owner has said about how to read the file. */
export type Answers = Omit<StatementOptions, "decimals" | "report">

export interface Asking {
  title: string
  message: string
  options: { label: string; answers: Answers; isCurrent?: boolean }[]
}

export const dateOrderLabels: Record<DateOrder, string> = {
  dmy: "Day first",
  mdy: "Month first",
  ymd: "Year first",
}

export const NOTHING_READ: Asking = {
  title: "No row can be imported",
  message: "The skipped rows below say why. If the columns were mistaken, change them.",
  options: [],
}

const MOST_CURRENCIES = 8

function askDateOrder({ examples: { date = "" }, dateOrder }: Source, format: DateFormat): Asking {
  const days = readDate(date, true)
  const orders: DateOrder[] = days?.ymd ? ["dmy", "mdy", "ymd"] : ["dmy", "mdy"]
  const readings = orders.flatMap(order => days?.[order] ?? []).map(format.fullDay)
  const tellsApart = new Set(readings).size === orders.length
  return {
    title: tellsApart
      ? `Does ${date} mean ${readings.join(" or ")}?`
      : `What comes first in dates like ${date}?`,
    message: "Every date in the file is read the same way.",
    options: orders.map((order, index) => ({
      label: tellsApart ? readings[index] : dateOrderLabels[order],
      answers: { dateOrder: order },
      isCurrent: order === dateOrder,
    })),
  }
}

function askSign({ examples, positiveIs, decimals }: Source, country: Country): Asking {
  const { amountMinor = 0, note = "", line = 1 } = examples.signedRow ?? {}
  const amount = formatMoney(toMoney(Math.abs(amountMinor), decimals), country)
  const which = note
    ? `for “${startOf(note, 30)}${note.length > 30 ? "…" : ""}”`
    : `on line ${line}`
  return {
    title: `Money out or in: ${amount} ${which}?`,
    message: "The other rows follow. You can still change any one by tapping it.",
    options: [true, false].map(isOut => {
      const isCurrent = isOut === amountMinor < 0
      return {
        label: isOut ? "Money out" : "Money in",
        answers: { positiveIs: isCurrent === (positiveIs === "in") ? "in" : "out" },
        isCurrent,
      }
    }),
  }
}

function askDecimalMark({ examples: { amount = "" }, decimalMark }: Source): Asking {
  const [whole, rest] = amount.split(/[.,]/)
  const marks: DecimalMark[] = amount.includes(".") ? [",", "."] : [".", ","]
  const labels = [whole + rest, `${whole} and a fraction`]
  return {
    title: `Does ${amount} mean ${labels.join(", or ")}?`,
    message: "Every amount in the file is read the same way.",
    options: marks.map((mark, index) => ({
      label: labels[index],
      answers: { decimalMark: mark },
      isCurrent: mark === decimalMark,
    })),
  }
}

function askCurrency({ currencies }: Source, country: Country): Asking {
  if (currencies.length === 1) {
    return {
      title: `This file is in ${currencies[0]}. Count its amounts as ${country.currency}?`,
      message: `Nothing is converted. To keep your money in ${currencies[0]}, go back and change the country in Settings first.`,
      options: [{ label: `Count as ${country.currency}`, answers: { currency: null } }],
    }
  }
  const names = currencies.slice(0, MOST_CURRENCIES)
  return {
    title: `Which rows do you want: ${names.join(" or ")}?`,
    message: `The file mixes currencies. Nothing is converted, so every amount will count as ${country.currency}.`,
    options: [
      ...names.map(currency => ({ label: `Only ${currency}`, answers: { currency } })),
      { label: "All, as written", answers: { currency: null } },
    ],
  }
}

export function columnName(columns: StatementColumn[], index: number): string {
  return columns[index].heading || `Column ${index + 1}`
}

const ROLE_PHRASES: Record<string, string> = {
  date: "the date",
  amount: "the amount",
  moneyOut: "money out",
  moneyIn: "money in",
}

function askRoles(source: Source): Asking {
  const parts = source.columns.flatMap(({ role, samples: [sample = "empty"] }, index) =>
    role in ROLE_PHRASES
      ? `“${columnName(source.columns, index)}” (${sample}) ${ROLE_PHRASES[role]}`
      : []
  )
  return {
    title: `Is ${parts.join(", and ")}?`,
    message: "The file’s columns can be read in more than one way.",
    options: [{ label: "Yes", answers: { roles: source.columns.map(column => column.role) } }],
  }
}

function askGaps(title: string, { rows }: Source): Asking {
  return {
    title,
    message: `Look at the skipped rows below. Go on with the ${countOf(rows.length, "row")} that could be read?`,
    options: [{ label: "Go on", answers: { acceptsGaps: true } }],
  }
}

/** A doubt as a question in the file's own values. */
export function askAbout(
  doubt: Doubt,
  source: Source,
  country: Country,
  format: DateFormat
): Asking {
  switch (doubt) {
    case "roles":
      return askRoles(source)
    case "decimalMark":
      return askDecimalMark(source)
    case "currency":
      return askCurrency(source, country)
    case "otherTable":
      return askGaps("This file has a second table, which is left out", source)
    case "unreadable":
      return askGaps("Some rows can’t be read", source)
    case "dateOrder":
      return askDateOrder(source, format)
    case "sign":
      return askSign(source, country)
  }
}
