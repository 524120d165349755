import { blankMatches, either, everywhere } from "../spans"
import type { Direction } from "../types"

const CODE = either(
  /\b(?:otp|one[- ]time (?:password|pin|code|passcode))(?![a-z])/,
  /\b(?:verification|security|authentication|activation|confirmation|secret) code\b/,
  /\b(?:your (?:pass)?code|code is \d|enter (?:the )?code|\d{4,8} to (?:verify|confirm|approve))/
)
const WITHOUT_CODE = /\bwithout (?:\w+[ /]){0,2}otp/i
const FAILED = either(
  /\b(?:declined|failed|unsuccessful|rejected|denied|insufficient|bounced|dishonou?red|cancell?ed|returned unpaid)\b/,
  /(?:\bnot|n['’]t) (?:be |been )?(?:successful|completed|processed|approved|debited|credited|go through)\b/
)
const RETURNED = /\b(?:refunded|reversed|credited back)\b/i
const REPAYMENT = either(
  /\b(?:re)?payment\b.{0,60}\b(?:received|credited)\b.{0,12}\b(?:on|for|to|towards) (?:your|the) .{0,30}card/,
  /\bpayment (?:of \S+ ?\S* +)?(?:for your|towards|against) [\w ]{0,30}(?<!\b(?:using|with|on|via) .*)card/,
  /\bcredit card (?:payment|bill) of\b(?!.* at [a-z]).{0,30}\b(?:paid|posted|received)\b/
)
const REQUEST = either(
  /\b(?:has requested|is requesting|requests|requested (?:money|payment|you|\S*\s?\d))/,
  /\b(?:payment|collect|money|mandate) request\b|\breceived a request\b|\bdid you (?:attempt|try)\b/
)
const UPCOMING = everywhere(
  either(
    /\b(?:will|shall|would|to|may|can|not)(?: \w+)? (?:be|get|been) (?:auto(?:matically)?[- ]?)?\w+/,
    /\b(?:scheduled (?:for|on|to)|is scheduled|upcoming|is blocked in)\b/,
    /(?:\bwill|['’]ll) (?:take|collect|debit|charge|leave|go out|come out)\b/,
    /\b(?:mandate|autopay)\b.{0,80}\b(?:created|registered|set up|revoked|for processing)\b/
  )
)
const DUE = /\b(?:due|overdue|payable|outstanding|statement|bill .{0,40}generated)\b/i
const OFFER = either(
  /\b(?:offers?|pre-?approved|eligible|apply now|use code|coupon|voucher|win|won|hurry|t&cs?)\b/,
  /\b(?:get|earn|enjoy|save|flat|up ?to) (?:\w+ )?\S{0,4} ?\d|(?:%|\d) off\b/
)
const PITCH =
  /(?:^|[!.] )(?:get|avail|win|earn|enjoy|convert)\b[^!]{0,60}\b(?:credited|spent|paid)\b|\bcredited\b.*\b(?:shop|order|claim|play) now\b/i
const PURCHASE =
  /^\W*(?:\w+ ){0,2}purchase\b|\bthanks?(?: you)? for using\b|\bused (?:at|for)\b|\b(?:is|was) successful/i
const CREDITED = /\b(?:been|is|was) (?:credited|refunded)\b|\d (?:credited|refunded)\b/i
const NOT_MONEY = everywhere(
  either(
    /\b(?:credit|debit)(?= +(?:card|limit|score|facility))|\bavailable credit\b/,
    /\b(?:fixed|recurring) deposit\b|\b(?:last|previous) payment\b.{0,30}\b(?:received|credited)\b/,
    /\b(?:statement|link|request|e-?mail)\b[^.]{0,50} (?:is|been) sent\b/
  )
)

// The earliest match decides, and the earlier row when two start together.
const DONE: [RegExp, Direction][] = [
  [
    /\b(?:paid|sent) you\b|\b(?:sent|paid|transferred)\b.{0,20}\b(?:in)?to your\b(?! (?:ppf|loan|fd|rd)\b)/i,
    "income",
  ],
  [/\bcredited (?:in)?to (?:the )?beneficiary|\breceived your payment\b/i, "expense"],
  [
    /\bwe(?: have|['’]ve)? received\b(?! your (?:transfer|deposit))|\bhas received .{0,25}from your\b/i,
    "expense",
  ],
  [/\bbeneficiary\b.{0,40} has received\b/i, "expense"],
  [/\b(?:left|cleared from) your\b|\bcheck #?\d+ for\b.{0,20}\b(?:posted|cleared)\b/i, "expense"],
  [/\binterest\b.{0,25} paid\b/i, "income"],
  [/\byour payment\b.{0,60}\breceived\b/i, "expense"],
  [
    /(?<![a-z])(?:credited|received|deposited|added to|cash[- ]in|landed in|made into your)\b/i,
    "income",
  ],
  [
    /\b(?:debited|spent|paid|sent|withdrawn|withdrew|deducted|charged|transferr?ed|bought|purchased)\b/i,
    "expense",
  ],
]
const IMPLIED: [RegExp, Direction][] = [
  [/\b(?:purchase )?(?:refund|reversal)\b|(?<![a-z/])cr\b(?! ca?rd)/i, "income"],
  [
    /\b(?:credit|deposit|incoming|inward|(?:money|transfer) in|salary|cashback|receive|transfer from(?! (?:your|a\/c|acc)))\b/i,
    "income",
  ],
  [
    /(?<![a-z/])(?:debit|dr|purchase|withdraw(?:al)?|outgoing|outward|cash out|send money)\b/i,
    "expense",
  ],
]
const PAYMENT =
  /\b(?:payment|transaction|txn|trx|used|using|(?:re)?charge|chrg|spending|transfer|on card)\b/i

function earliest(text: string, rules: [RegExp, Direction][]): Direction | undefined {
  return rules
    .map(([pattern, direction]) => ({ at: text.search(pattern), direction }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.direction
}

export type NoTransaction = "code" | "failed" | "request" | "due" | "offer" | "repayment" | "other"

/** Which way the money moved, or why none did. */
export function classify(text: string): Direction | NoTransaction {
  if (CODE.test(text) && !WITHOUT_CODE.test(text)) return "code"
  if (REQUEST.test(text)) return "request"
  const past = blankMatches(text, UPCOMING)
  const events = blankMatches(past, NOT_MONEY)
  const done = earliest(events, DONE)
  if (FAILED.test(text)) return CREDITED.test(events) ? "income" : "failed"
  if (RETURNED.test(events)) return "income"
  if (REPAYMENT.test(past)) return "repayment"
  if (done && !PITCH.test(text)) return done
  if (OFFER.test(text) && !PURCHASE.test(text) && !DUE.test(text)) return "offer"
  if (past !== text || (DUE.test(text) && !PURCHASE.test(text))) return "due"
  return earliest(events, IMPLIED) ?? (PAYMENT.test(events) ? "expense" : "other")
}
