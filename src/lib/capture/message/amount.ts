import type { Figure } from "../figures"

const STANDING_BEFORE =
  /(?:bal(?:ance)?|\blimit|\blmt|\boutstanding|\bavailable|\bdue)\b(?:[^\d\n.;]|\.(?! [A-Z][a-z]))*$/i
const EXTRA_BEFORE =
  /\b(?:fees?|charges|cost|vat|tax|commission|levy|over|above|exceeding)\b(?: of| is| was)?[\s:,.]*$/i
const MOVED_SINCE = /(?:bal|limit).*\b(?:debited|credited|paid|spent|sent|received|for)\b[^\d]*$/i
const STANDING_AFTER = /^ (?:is (?:your|the) .{0,20}(?:bal|limit)|available(?! (?:bal|li|cr)))/i
const NUMBER_BEFORE = /\b(?:a\/c|acc?t?|account|card|ending(?: in| with)?|no|ref|id)[\s.:#]*$/i
const MOVED_BEFORE =
  /\b(?:(?:debit|credit)(?:ed)?|amount|amt|paid|sent|spent|received|payment|dr|cr)(?: (?:by|for|with|of))?[\s:.]*$/i
const MOVED_AFTER = /^ ?(?:(?:is|was|has been) )?(?:debited|credited|spent|withdrawn|dr|cr)\b/i
const WHOSE_AND_WHEN = /(?<=(?:bal|balance|limit) )(?:in|of|for|on|as) [^\n;]*(?= is\W*$)/i
const CONVERSION_REACH = 20

function isAside({ before, after, written }: Figure): boolean {
  return (
    (STANDING_BEFORE.test(before.replace(WHOSE_AND_WHEN, "")) && !MOVED_SINCE.test(before)) ||
    STANDING_AFTER.test(after) ||
    (NUMBER_BEFORE.test(before) && /^\d/.test(written))
  )
}

/** The amount that was paid or received, among balances, fees and reference numbers. */
export function movedFigure(figures: Figure[]): Figure | undefined {
  const amounts = figures.filter(
    figure =>
      (figure.currency || MOVED_BEFORE.test(figure.before) || MOVED_AFTER.test(figure.after)) &&
      !/^\d{10}/.test(figure.written) &&
      !isAside(figure)
  )
  const [first = amounts.at(0), next] = amounts.filter(({ before }) => !EXTRA_BEFORE.test(before))
  const isConverted =
    first?.currency === "foreign" &&
    next?.currency === "own" &&
    next.start - first.end < CONVERSION_REACH
  return isConverted ? next : first
}
