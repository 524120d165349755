import type { Country } from "@/lib/money/country"

import { guessCategoryId, isCountable } from "./categories"
import { amountOf, findFigures, type Figure } from "./figures"
import { anyOf, blank, blankMatches, either, titleOf } from "./spans"
import type { Capture, CaptureContext, Direction } from "./types"
import { ERRAND, NUMBERED, ORDERED, UNIT } from "./words"

/** The likeliest amount in a typed line, and how far to believe it. */
export interface TypedMoney {
  amount: Pick<Capture, "amountMinor" | "amountProblem">
  direction: Direction
  title: string
  /** The number is an amount rather than a count or a label. */
  isAmount: boolean
  /** Sure enough to put on a reminder, where a bare number is seldom money. */
  isBill: boolean
  billTitle: string
  /** The words say that the money has moved, or that it has yet to. */
  tense?: "done" | "pending"
}

const AFTER_LABEL = new RegExp(`\\b(?:${NUMBERED}|flight \\w\\w)(?:[.:#]| is)? *$`, "i")
const BEFORE_LABEL = /^ (?:pnr|status|timings?|timetable|schedule)\b/i
const AFTER_SERIES = new RegExp(`\\b${ORDERED}[.:#]? *$`, "i")
const BEFORE_UNIT = new RegExp(`^ ?${UNIT}(?![\\w&'’-])`, "i")
const OPENS_ERRAND = new RegExp(
  `^[\\s\\0]*(?:(?:i|please|pls|to|will|have to|got to|want to) )*${ERRAND}(?![\\w'’-])`,
  "i"
)
const PENDING =
  /\b(?:due|owes?|pending|unpaid|requested|failed|declined|to (?:pay|buy|send|collect|be)|will|budget)\b/i
const DISTANCE = /\b(?:run|ran|walk(?:ed)?|jog|race|marathon|training)\b/i
const JOINING = anyOf("for on at to from with in via by using as cash card upi")
const BEFORE_PAUSE = new RegExp(`^(?:\\s*[\\0,(–-]| ${JOINING}\\b)`, "i")
const LEADS_TO_AMOUNT = /\b(?:for|of|worth|costs?|was|at) $/i

const PAYS = /\b(?:pay|repay|payment|renew|transfer|deposit|invest)\b/i
const PAYS_OUT = /^[\s\0]*(?:to )?(?:pay|send|give)\b/i
const PAID = /\b(?:spent|paid|bought|gave|sent|lent|donated|ordered|purchased|debited|cost)\b/i
const RECEIVED = either(
  /\b(?:rec(?:ei|ie)ved|earned|credited|landed|refunded|reimbursed|sold|won|got paid)\b/,
  /\b(?:(?:re)?paid|gave|sent|lent|transferred|wired|(?:venmo|zelle|paypal|gpay)['’e]?d) me\b/,
  /\b(?:borrowed|made) \0|^(?!i |we )\w+ (?:returned|repaid|paid back) \0+(?![\0 ]*to\b)/,
  /\bgot (?:back )?\0/
)
const EARNINGS = new RegExp(
  `\\b${anyOf(`salary wages? paycheck paycheque income bonus refund cashback dividends? interest
    stipend pension reimbursement freelance commission child\\sbenefit gehalt lohn kindergeld`)}\\b|\\bgift[\\s\\0]+from\\b`,
  "i"
)
const PAID_TO_OTHERS = /\b(?:maid|driver|cook|nanny|staff|loan|card|mortgage)\b/i
const COMMAND = anyOf("spent spend paid got\\spaid got rec(?:ei|ie)ved earned credited debited")
const OPENING_COMMAND = new RegExp(`^[\\s\\0]*(?:(?:i|we|just) )*${COMMAND}\\b`, "i")
const CLOSING_COMMAND = new RegExp(`\\b${COMMAND}[\\s\\0]*$`, "i")
const OPENING_LINK = /^[\s\0]*\0 *(?:on|for|at|to|from|as|in) /i

function couldBeAmount({ numeral, currency, scale, written, before, after }: Figure): boolean {
  if (currency) return true
  if (BEFORE_UNIT.test(after) || /^401k$/i.test(written)) return false
  if (scale > 0) return !DISTANCE.test(before + after)
  const isPhoneNumber =
    /^0\d|^\d{10}/.test(numeral) || /^ \d{3}/.test(after) || /(?:\d{3}|\+\d+) $/.test(before)
  return !isPhoneNumber
}

function isLabel({ numeral, currency, scale, sign, before, after }: Figure): boolean {
  if (currency || scale || sign) return false
  return (
    AFTER_LABEL.test(before) ||
    BEFORE_LABEL.test(after) ||
    (parseInt(numeral, 10) < 100 && AFTER_SERIES.test(before) && !/[.,]\d\d/.test(numeral))
  )
}

function isCount({ numeral, currency, scale, sign, after }: Figure): boolean {
  if (currency || scale || sign || !/^\d\d?$/.test(numeral) || Number(numeral) > 24) return false
  return !BEFORE_PAUSE.test(after) && after.trim().split(" ", 2).some(isCountable)
}

const isLast = ({ after }: Figure): boolean => /^[\s\0.!]*$/.test(after)
const isFirst = ({ before }: Figure): boolean => /^[\s\0]*$/.test(before)

const endsPhrase = (figure: Figure): boolean => isLast(figure) || BEFORE_PAUSE.test(figure.after)
const digitsOf = ({ numeral, scale }: Figure): number => numeral.length + scale

function likeliest(figures: Figure[]): Figure | undefined {
  const score = (figure: Figure): number => digitsOf(figure) + (endsPhrase(figure) ? 1.5 : 0)
  const marked = figures.find(figure => figure.currency ?? figure.sign)
  return marked ?? [...figures].sort((a, b) => score(a) - score(b)).at(-1)
}

// In "bus 534 fare 30", these price the thing before them.
const PRICE_OF = /^(?:fare|ticket|fee|bill)s?$/i
const SEVERAL = "There is more than one amount here. Add them one by one, or set the total."

/** A sum such as "120+45" or "40 x 2", or a list such as "chai 40 samosa 20". */
function holdsSeveral(text: string, prices: Figure[]): boolean {
  const items = prices.filter(figure => {
    const word = figure.before.trimEnd().split(" ").at(-1) ?? ""
    return (
      digitsOf(figure) > 1 && !PRICE_OF.test(word) && guessCategoryId(word, "expense") !== undefined
    )
  })
  const marked = items.filter(figure => figure.currency)
  return /\d(?:\+ ?| [+x×*] )\d/.test(text) || (items.length > 1 && marked.length !== 1)
}

function directionOf({ sign }: Figure, words: string, isFromPayer: boolean): Direction {
  if (sign) return sign === "+" ? "income" : "expense"
  if (RECEIVED.test(words)) return "income"
  if (PAID.test(words)) return "expense"
  if (isFromPayer) return "income"
  const isEarned = EARNINGS.test(words) && !PAID_TO_OTHERS.test(words) && !PAYS_OUT.test(words)
  return isEarned ? "income" : "expense"
}

/** Whether a bare number beside unknown words sits where people put a price. */
function looksLikePrice(figure: Figure, title: string, now: Date): boolean {
  if (/[.,]\d\d/.test(figure.numeral)) return true
  const isYear = Math.abs(Number(figure.numeral) - now.getFullYear()) <= 3
  if (isYear || title.split(" ").length > 4) return false
  if (endsPhrase(figure)) return digitsOf(figure) > 1
  return (
    isFirst(figure) && digitsOf(figure) > 1 && title.split(" ").length <= 2 && !isCountable(title)
  )
}

/** Reads a line whose dates have been blanked. With `insist`, any number will do. */
export function findTypedMoney(
  text: string,
  country: Country,
  { now, isKnownPayee, isKnownPayer }: CaptureContext,
  insist: boolean
): TypedMoney | undefined {
  const figures = findFigures(text, country)
  const possible = figures.filter(each => couldBeAmount(each) && !isCount(each))
  const prices = possible.filter(each => !isLabel(each))
  const figure = likeliest(prices) ?? likeliest(insist ? figures : possible)
  if (!figure) return undefined

  const lead = LEADS_TO_AMOUNT.exec(figure.before)?.[0].length ?? 0
  const words = blank(text, { start: figure.start - lead, end: figure.end })
  const title = titleOf(
    [OPENING_COMMAND, CLOSING_COMMAND, OPENING_LINK].reduce(blankMatches, words)
  )

  const isRemembered = title !== "" && isKnownPayee?.(title) === true
  const direction = directionOf(figure, words, isRemembered && isKnownPayer?.(title) === true)
  const isListed = guessCategoryId(title, direction) !== undefined
  // "book 250" names a thing, where "book flight 4500" is an errand.
  const isNoun = isRemembered || (isListed && !title.includes(" "))
  const isErrand = !isNoun && !isFirst(figure) && OPENS_ERRAND.test(words)
  const isDone = PAID.test(words) || RECEIVED.test(words)
  const isPending =
    !figure.sign && (isErrand || (PENDING.test(words) && !OPENING_COMMAND.test(words)))
  const isMarked = Boolean(figure.currency ?? figure.sign) || figure.scale > 0
  return {
    amount: holdsSeveral(text, prices) ? { amountProblem: SEVERAL } : amountOf(figure, country),
    direction,
    title,
    isAmount:
      isMarked ||
      isDone ||
      isRemembered ||
      (!isLabel(figure) && (isListed || looksLikePrice(figure, title, now))),
    isBill:
      isMarked ||
      isRemembered ||
      ((isListed || PAYS.test(words)) && digitsOf(figure) > 1 && !isLabel(figure)),
    billTitle: titleOf(words),
    tense: isPending ? "pending" : isDone || figure.sign ? "done" : undefined,
  }
}
