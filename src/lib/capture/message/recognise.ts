import { blankMatches, either, everywhere } from "../spans"

// Things that banks and firms write, and that people don't type in a quick line.
const TRAITS = [
  /(?:\bx+|xx|[*•]+ ?|\.{2,})\d{2,}|\bending (?:in |with )?\d{3}/i,
  /\b(?:a\/c|acct?|account|card)\b[\s.:#(]*(?:no[\s.:]*)?[x*\d]{3}/i,
  /\b(?:debited|credited|withdrawn|declined|txn|trx|transaction|confirmed|successful(?:ly)?)\b/i,
  /\b(?:ref(?:erence|no)?|utr|rrn|upi|imps|neft|trxid)\b[^\d\n]{0,12}\d{5}/i,
  /\b(?:avl|avbl|avail(?:able)?|new|current)\b.{0,12}(?:bal|li?mi?t)|\bbal(?:ance)?\b.{0,10}\d/i,
  /\b(?:your|dear)\b/i,
  /\b(?:amount|amt)\S{0,10} ?:|\d\d:\d\d:\d\d/i,
  /\byou(?:['’]ve| have)? (?:just )?(?:paid|sent|spent|received|made|won|earned)\b|\b(?:paid|sent) you\b/i,
  /\b(?:has|have) (?:been|requested)\b|\bwill be\b|\b(?:(?:is|amount|minimum) due|payment of|purchase of)\b/i,
  /\botp(?![a-z])|\b(?:verification|security) code\b|\b(?:failed|request(?:ed|ing|s| of| from))\b/i,
  /https?:|\bt&c|\b(?:use code|apply now|pre-?approved|congratulations|up ?to|offer|hurry|(?:and|&) get|valid till)\b|[%\d] off\b.{8}/i,
]

const ENQUIRY = /^(?:ask|call|check(?! #?\d+ for)|dispute|email|find|tell) /i

export function isMessage(text: string, namesCurrency: boolean): boolean {
  const wordCount = text.split(/\s+/).length
  if (wordCount < 4 || !/\d/.test(text) || ENQUIRY.test(text)) return false
  const traits = TRAITS.filter(trait => trait.test(text)).length
  return traits + Number(namesCurrency) + Number(namesCurrency && wordCount > 20) >= 2
}

const ADVICE = everywhere(
  either(
    /\b(?:never|do not|don['’]?t|not to) (?:share|disclose|reveal|give|asks?)\b[^.\n\d]*/,
    /\b(?:otp|pin)\b[^.\d]{0,25}\b(?:confidential|secret|private|safe)\b(?![^.]*\d{4})(?<!\d{4} is.*)/,
    /\b(?:if|in case|not you|not u)\b(?:[^.\n]|\.\S)*/,
    /(?:\b(?:click|dial|download|visit(?=:| us)|reply|to block|for banking|for (?:more )?info)\b|https?:)(?:[^.\n]|\.\S)*/
  )
)

/** Warnings, conditions and adverts mention codes, failures and payments that never happened. */
export function withoutAdvice(text: string): string {
  return blankMatches(text, ADVICE)
}
