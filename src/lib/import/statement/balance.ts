import { countWhere } from "./tally"

type Values = readonly (number | undefined)[]

/** How the balance changed over each row, reading down the file and reading up it. */
export function balanceChanges(balances: Values): [Values, Values] {
  const since = (step: number): Values =>
    balances.map((balance, row) => {
      const before = balances[row + step]
      return balance === undefined || before === undefined ? undefined : balance - before
    })
  return [since(-1), since(1)]
}

export interface BalanceFit {
  /** Rows over which the balance moves by the amount, either way. 0 unless it does on most. */
  moves: number
  /** Rows over which it moves with the amount's sign, and against it. */
  along: number
  against: number
}

/** How well a column works as the running balance of some amounts. */
export function fitBalance(amounts: Values, changes: [Values, Values]): BalanceFit {
  const most = (test: (change: number, amount: number) => boolean): number =>
    Math.max(
      ...changes.map(list =>
        countWhere(
          list,
          (change, row) => change !== undefined && amounts[row] && test(change, amounts[row])
        )
      )
    )
  const moves = most((change, amount) => Math.abs(change) === Math.abs(amount))
  if (moves * 2 <= most(() => true)) return { moves: 0, along: 0, against: 0 }
  return {
    moves,
    along: most((change, amount) => change === amount),
    against: most((change, amount) => change === -amount),
  }
}
