import { readAmount } from "./amounts"
import { balanceChanges, fitBalance, type BalanceFit } from "./balance"
import { says, type Column } from "./columns"
import { currencyInHeading } from "./currencies"
import { countWhere, ranked } from "./tally"
import type { Finding } from "./types"

/** One way to get each row's amount from the columns. */
export type MoneyPlan = Partial<
  Record<"amount" | "moneyOut" | "moneyIn" | "fee" | "balance", Column>
>

interface Trial extends BalanceFit {
  plan: MoneyPlan
  amounts: number[]
  covered: number
}

const MAX_CANDIDATES = 6

/** Picks the money columns by their headings, or else their content, checked by any balance. */
export function findMoneyColumns(columns: Column[]): Finding<MoneyPlan> & { isProven: boolean } {
  const numeric = columns.filter(mayHoldMoney)
  const unnamed = ranked(
    numeric.filter(column => !isNamed(column) && column.values.some(Boolean)),
    column => [column.looksLikeMoney]
  ).slice(0, MAX_CANDIDATES)
  const balances = numeric.filter(column => says(column, "balance") && column.holds === "numbers")
  const fee = numeric.find(column => says(column, "fee") && column.values.some(Boolean))
  const tryAll = (plans: MoneyPlan[]): Trial[] =>
    ranked(
      plans.map(plan => bestTrial(plan, [...balances, ...unnamed].slice(0, MAX_CANDIDATES), fee)),
      it => [it.moves, it.covered, standingOf(it.plan), it.along, isMostlyOut(it.amounts)]
    )

  const named = tryAll(namedPlans(numeric, unnamed))
  const isByName = named.length > 0 && (named[0].covered > 0 || unnamed.length === 0)
  const trials = isByName ? named : mostLikeMoney(tryAll(unnamedPlans(unnamed)))
  const [best, ...rivals] = trials
  if (!best) return { value: {}, isGuess: true, isProven: false }

  const { plan, amounts, moves } = best
  // Beside spending with some income, an unnamed column that is never negative is a balance.
  const isBalanceLike = (rival: Trial): boolean =>
    !isByName &&
    plan.amount !== undefined &&
    isMostlyOut(amounts) &&
    amounts.some(amount => amount > 0) &&
    rival.amounts.every(amount => amount > 0)
  const hasRival = rivals.some(
    rival =>
      !isBalanceLike(rival) &&
      rival.moves === moves &&
      rival.along === best.along &&
      standingOf(rival.plan) >= standingOf(plan) &&
      rival.amounts.some((amount, row) => amount && Math.abs(amount) !== Math.abs(amounts[row]))
  )
  const leavesMoney = numeric
    .filter(it => it.looksLikeMoney && !says(it, "balance") && !Object.values(plan).includes(it))
    .some(column => column.values.some((value, row) => value && !amounts[row]))
  return {
    value: { balance: balances[0], ...plan },
    isGuess: hasRival || leavesMoney || (!isByName && isUnclearPair(best)),
    isProven: moves > 0,
  }
}

function mayHoldMoney(column: Column): boolean {
  if (column.holds === "dates" || column.holds === "text") return false
  if (column.holds === "nothing" && says(column, "date")) return false
  if (says(column, "balance")) return true
  const isReference = says(column, "identifier") && !says(column, "amount")
  return !says(column, "measure") && !(isReference && !(isNamed(column) && column.looksLikeMoney))
}

function isNamed(column: Column): boolean {
  return says(column, "amount", "moneyOut", "moneyIn", "balance", "fee")
}

function namedPlans(numeric: Column[], unnamed: Column[]): MoneyPlan[] {
  const named = numeric
    .filter(column => isNamed(column) && !says(column, "balance", "fee"))
    .slice(0, 2 * MAX_CANDIDATES)
  const outs = named.filter(column => says(column, "moneyOut") && !says(column, "moneyIn"))
  const ins = named.filter(column => says(column, "moneyIn") && !says(column, "moneyOut"))
  const signed = named.filter(column => !outs.includes(column) && !ins.includes(column))
  const partnerOf = (column: Column): Column | undefined =>
    [...signed, ...unnamed].find(other => other.values.some(Boolean) && takeTurns(column, other))
  const alone = (column: Column): MoneyPlan => {
    const partner = partnerOf(column)
    const signs = new Set(column.values.filter(Boolean).map(value => Math.sign(value ?? 0)))
    const flags = new Set(column.filled.flatMap(cell => readAmount(cell, ".")?.flag ?? []))
    if (!partner && (signs.size > 1 || flags.size > 1)) return { amount: column }
    return outs.length
      ? { moneyOut: column, moneyIn: partner }
      : { moneyOut: partner, moneyIn: column }
  }
  const sided =
    outs.length && ins.length
      ? outs.flatMap(moneyOut => ins.map(moneyIn => ({ moneyOut, moneyIn })))
      : [...outs, ...ins].map(alone)
  return [...sided, ...signed.map(amount => ({ amount }))]
}

function unnamedPlans(unnamed: Column[]): MoneyPlan[] {
  const pairs = unnamed.flatMap(moneyOut =>
    unnamed.filter(other => takeTurns(moneyOut, other)).map(moneyIn => ({ moneyOut, moneyIn }))
  )
  return [...unnamed.map(amount => ({ amount })), ...pairs]
}

function takeTurns(one: Column, other: Column): boolean {
  return one.values.every((value, row) => !value || !other.values[row])
}

function mostLikeMoney(trials: Trial[]): Trial[] {
  const likely = trials.filter(
    ({ plan, moves }) => moves > 0 || Object.values(plan).every(column => column.looksLikeMoney)
  )
  return likely.length ? likely : trials
}

/** How surely the heading means what the account was charged, in the account's own currency. */
function standingOf({ amount, moneyOut, moneyIn }: MoneyPlan): number {
  const column = amount ?? moneyOut ?? moneyIn
  if (!column || !isNamed(column) || says(column, "otherCurrency")) return 0
  const isOwn = says(column, "ownCurrency") || currencyInHeading(column) !== undefined
  return (moneyOut && moneyIn ? 3 : 1) + Number(isOwn)
}

/** A fee counts only where the balance shows that it was charged on top of the amount. */
function bestTrial(bare: MoneyPlan, balances: Column[], fee: Column | undefined): Trial {
  const unchecked = trialOf(bare)
  if (unchecked.covered === 0) return unchecked
  const checked = balances
    .filter(balance => !Object.values(bare).includes(balance))
    .flatMap(balance => [{ ...bare, balance }, ...(fee ? [{ ...bare, balance, fee }] : [])])
  return ranked([unchecked, ...checked.map(trialOf)], ({ moves, along }) => [moves, along])[0]
}

function trialOf(plan: MoneyPlan): Trial {
  const { amount, moneyOut, moneyIn, fee, balance } = plan
  const size = (column: Column | undefined, row: number): number =>
    Math.abs(column?.values[row] ?? 0)
  const amounts = ((amount ?? moneyOut ?? moneyIn)?.values ?? []).map((_, row) => {
    const [paidIn, paidOut] = [size(moneyIn, row), size(moneyOut, row)]
    return paidIn && paidOut ? 0 : (amount?.values[row] ?? 0) + paidIn - paidOut - size(fee, row)
  })
  const fit = fitBalance(amounts, balanceChanges(balance?.values ?? []))
  return { plan, amounts, covered: countWhere(amounts, Boolean), ...fit }
}

/** A card's balance grows with spending, so a balance alone can't show that most rows are income. */
function isUnclearPair({ plan: { moneyOut, moneyIn }, along, against, amounts }: Trial): boolean {
  if (!moneyOut || !moneyIn) return false
  return along <= against || !(isMostlyOut(amounts) || moneyOut.index < moneyIn.index)
}

function isMostlyOut(amounts: number[]): boolean {
  return countWhere(amounts, amount => amount < 0) * 2 > amounts.length
}
