import { addDays, dayOf } from "@/lib/dates/days"
import type { Country } from "@/lib/money/country"

import { amountOf, findFigures } from "../figures"
import { firstRing, pastDay } from "../schedule"
import { blank, titleOf } from "../spans"
import type { Capture, CaptureContext } from "../types"
import { movedFigure } from "./amount"
import { classify, type NoTransaction } from "./classify"
import { daysIn } from "./days"
import { inEnglish } from "./german"
import { findPayee } from "./payee"
import { isMessage, withoutAdvice } from "./recognise"

const NOTICES: Record<NoTransaction, string | undefined> = {
  code: "This message holds a one-time code, so it isn’t a transaction.",
  failed: "This payment didn’t go through, so it isn’t a transaction.",
  request: "This is a request for money, so it isn’t a transaction.",
  due: "This payment is still to come, so it isn’t a transaction yet.",
  offer: "This looks like an offer, so it isn’t a transaction.",
  repayment: "Paying off a card is neither income nor spending. Record it as a transfer.",
  other: undefined,
}

/** Reads a message from a bank, card or wallet. Any other text gives nothing. */
export function readMessage(
  text: string,
  country: Country,
  { now, kind }: CaptureContext
): Capture | undefined {
  // Some banks write in styled letters, or pad with spaces.
  const plain = text.normalize("NFKC").replace(/\s+/g, space => (space.includes("\n") ? "\n" : " "))
  const english = inEnglish(plain)
  const facts = withoutAdvice(english)
  const figures = findFigures(facts, country)
  const priced = figures.filter(figure => figure.currency)
  if (!isMessage(english, priced.length > 0)) return undefined

  const verdict = classify(facts)
  const figure = movedFigure(figures)
  const today = dayOf(now)
  const days = daysIn(facts, now, country.code)
  const hasMoved = verdict === "expense" || verdict === "income"
  const chosen = kind ?? (hasMoved && figure ? verdict : "task")

  if (chosen === "expense" || chosen === "income") {
    const payee = findPayee(priced.reduce(blank, facts), hasMoved ? verdict : chosen)
    // "Salary credited Rs 52000" was typed, and its own words make the title.
    if (!payee && figure && figures.length === 1 && plain.split(/\s/).length <= 5) return undefined
    return {
      kind: chosen,
      title: payee ?? "",
      ...(figure && amountOf(figure, country)),
      // The bank's clock may be a day ahead of the phone's.
      date: days.map(day => pastDay(day, now)).find(day => day <= addDays(today, 1)) ?? today,
    }
  }
  const due = verdict === "due" ? days.find(({ day = "" }) => day >= today)?.day : undefined
  return {
    kind: chosen,
    title: titleOf(plain),
    date: due,
    ...(chosen === "reminder" &&
      firstRing({ day: due, isDeadline: true, rest: "" }, undefined, now)),
    notice: hasMoved || kind ? undefined : NOTICES[verdict],
  }
}
