import { anyOf } from "../spans"
import type { Direction } from "../types"

const LABELLED = /\b(?:merchant|payee|beneficiary|sender|location)(?: name)? ?[:-] ?/gi
const UPI_PATH =
  /\b(?:upi|imps|neft|rtgs|inb)(?:[ /*-][a-z2]{2,4})?(?:[/*:-] ?[a-z]*\d\w{3,})+ ?[/*-] ?|@upi_/gi
const ACCOUNT_HOLDER = /[x*][x\d]{3,}(?: of |\/| \(| ?[–-] ?)/gi
const DESCRIBED = /\b(?:info|desc|description|narration|remarks?) ?[:-] ?|\binfo[a-z]{3}\*/gi

// What comes before the other party's name, the surest first.
const LEADS: Record<Direction, RegExp[]> = {
  expense: [
    LABELLED,
    UPI_PATH,
    /^(?=[^:.]+ has received\b)/gi,
    /(?:\bat|\s@)[: ]+/gi,
    /\b(?:to|towards)[: ]+/gi,
    /[;&\0] ?(?=[^;\0]{2,40} credited)/gi,
    ACCOUNT_HOLDER,
    DESCRIBED,
    /\byou (?:paid|sent) /gi,
    /\b(?:on|for|with|from)[: ]+/gi,
    /\n/g,
  ],
  income: [
    LABELLED,
    /(?:^|[:.] )(?=[^:.]+ (?:paid|sent) you\b)/gi,
    UPI_PATH,
    /\bfrom[: ]+/gi,
    /\b(?:by|linked to) /gi,
    ACCOUNT_HOLDER,
    DESCRIBED,
    /\b(?:for|towards|at|as)[: ]+/gi,
  ],
}

const NAME_END = new RegExp(
  `(?:^| )${anyOf(`on at via using ref\\w* upi utr rrn imps neft for from to with has have is was will
    avl avbl avail\\w* bal balance new\\s\\S*\\s?balance txn trx\\w* transaction dated? thru through
    credited debited successful\\w* paid sent by of\\s(?:rs|inr) in\\syour into fee not if ending as a/c iban linked value and\\sthe`)}\\b` +
    "|[\\0\\n,;(|!/]|: | - |(?<!\\b(?:mrs?|ms|dr|st|[a-z]))\\.(?= |$)|\\.(?=upi|ref|rrn|av|bal|not|total)" +
    "| [+*]?\\d[\\d*]{4}| \\d+[/:-]\\w",
  "i"
)
const PREFIX =
  /^(?:(?:vpa|upi id|merchant|sender|m\/s\.?|beneficiary) |(?:upi|pos|neft|imps|ach)[/*-]|\d{6,} ?- ?|\d{9,} )+/i
const NO_NAME = new RegExp(
  `^${anyOf(`you your ur a an the\\s(?:account|card) block report dispute disputes any more details
    help queries call sms using banking cash\\sin transfer mobile avl bal balance available amt amount
    date time rs inr sent spent not manage top-up know view debit credit or order total of fraud per paying the\\spayment imps neft rtgs`)}\\b|^[a-z]{0,3}\\W{0,2}\\d[\\d.,]*(?![\\w@-])` +
    "|^\\d+[-:]?(?:\\d|[a-z]{3}\\b|[a-z]{3}\\d)(?!.*@)|\\b(?:acc?t?|account|card)\\b|[x*]{2}\\d",
  "i"
)
const MAX_NAME_LENGTH = 60

function nameAt(text: string, start: number): string | undefined {
  const rest = text.slice(start, start + MAX_NAME_LENGTH).replace(PREFIX, "")
  const name = rest.split(NAME_END, 1)[0].replace(/^[\s"'.-]+|[\s"'.*_-]+$/g, "")
  const isOwnBank = /\bbank$/i.test(name) && /^ a\/c/i.test(rest.slice(name.length))
  return /\p{L}{2}/u.test(name) && !NO_NAME.test(name) && !isOwnBank ? name : undefined
}

/** The shop or person on the other side of a payment, as the message spells them. */
export function findPayee(text: string, direction: Direction): string | undefined {
  for (const lead of LEADS[direction]) {
    for (const match of text.matchAll(lead)) {
      const name = nameAt(text, match.index + match[0].length)
      if (name) return name
    }
  }
  return undefined
}
