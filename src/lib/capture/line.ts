import type { Country } from "@/lib/money/country"
import { hasPassed, TIME_HAS_PASSED } from "@/lib/reminders/timing"

import { readRepeat, type RepeatPhrase } from "./repeats"
import { dueAt, END_OF_DAY, firstRing, liesAhead, pastDay } from "./schedule"
import { titleOf } from "./spans"
import { findTypedMoney } from "./typedMoney"
import type { Capture, CaptureContext } from "./types"
import { readWhen } from "./when"

const UNSUPPORTED_REPEAT =
  "A reminder can repeat daily, weekly, monthly or yearly. This one rings once."

function readReminder(
  { repeat, isUnsupported, rest }: RepeatPhrase,
  country: Country,
  context: CaptureContext
): Capture {
  const when = readWhen(rest, context.now, country)
  const money = findTypedMoney(when.rest, country, context, false)
  const ring = firstRing(when, repeat, context.now)
  if (isUnsupported)
    return { kind: "reminder", title: titleOf(rest), notice: UNSUPPORTED_REPEAT, ...ring }
  // What comes round this seldom with a price and no verb, such as "sip 5000", is a payment.
  const isRegularPrice =
    (repeat === "monthly" || repeat === "yearly") && money?.isAmount && !money.tense
  return {
    kind: "reminder",
    title: titleOf(when.rest),
    ...((money?.isBill || isRegularPrice) && {
      title: money.billTitle,
      direction: money.direction,
      ...money.amount,
    }),
    repeat,
    notice: hasPassed(`${ring.date}T${ring.time}`, context.now) ? TIME_HAS_PASSED : undefined,
    ...ring,
  }
}

function readRepeatingTask({ repeat, rest }: RepeatPhrase, country: Country, now: Date): Capture {
  const when = readWhen(rest, now, country)
  // Without a time it is due all day, so today still counts.
  const first = firstRing({ ...when, time: when.time ?? END_OF_DAY }, repeat, now)
  return { kind: "task", title: titleOf(when.rest), repeat, ...first, time: when.time }
}

/** Reads a line in the owner's own words. */
export function readLine(line: string, country: Country, context: CaptureContext): Capture {
  const { kind, now } = context
  const rhythm = readRepeat(line)
  if (kind === "reminder" || (!kind && (rhythm.repeat || rhythm.isUnsupported))) {
    return readReminder(rhythm, country, context)
  }
  if (kind === "task" && rhythm.repeat) return readRepeatingTask(rhythm, country, now)

  const when = readWhen(line, now, country)
  const isChosenMoney = kind === "expense" || kind === "income"
  const money =
    kind === "task" ? undefined : findTypedMoney(when.rest, country, context, isChosenMoney)
  const hasMoved = money?.tense ? money.tense === "done" : !liesAhead(when, now)
  const direction = isChosenMoney ? kind : money?.isAmount && hasMoved && money.direction
  if (!direction) return { kind: "task", title: titleOf(when.rest), ...dueAt(when, now) }
  return {
    kind: direction,
    title: money?.title ?? titleOf(when.rest),
    ...money?.amount,
    date: pastDay(when, now),
  }
}
