import { MAX_AMOUNT_MINOR, MAX_DECIMALS } from "@/lib/money/amount"
import type { DecimalMark } from "@/lib/money/country"

import { isBlank, minorOf, readAmount, type Amount } from "./amounts"
import type { Column } from "./columns"
import { countWhere, oncePerText } from "./tally"
import type { ColumnRole } from "./types"

export interface MoneyFormat {
  columns: Column[]
  roles: readonly ColumnRole[]
  decimalMark: DecimalMark
  decimals: number
}

export interface RowMoney {
  /** Signed as written, or by its column where money in and out have one each. */
  minor: number
  fee: number
  written: Amount
}

export type MoneyFault = "noAmount" | "badAmount" | "zero" | "bothWays" | "tooFine" | "tooLarge"

interface MoneyReader {
  read(cells: string[]): RowMoney | MoneyFault
  balanceOf(cells: string[]): number | undefined
  decimalsNeeded(): number
}

export function createMoneyReader({
  columns,
  roles,
  decimalMark,
  decimals,
}: MoneyFormat): MoneyReader {
  const amountOf = oncePerText(cell => readAmount(cell, decimalMark))
  const used: ColumnRole[] = roles.includes("amount")
    ? ["amount", "fee"]
    : ["moneyOut", "moneyIn", "fee"]
  const sources = used
    .filter(role => roles.includes(role))
    .map(role => {
      const at = roles.indexOf(role)
      const sign = role === "amount" ? 1 : usualSign(columns[at]) * (role === "moneyOut" ? -1 : 1)
      return { at, sign, isFee: role === "fee" }
    })
  const balanceAt = roles.indexOf("balance")
  let needed = decimals

  return {
    read(cells) {
      let minor = 0
      let fee = 0
      let written: Amount | undefined
      for (const { at, sign, isFee } of sources) {
        const cell = cells[at] ?? ""
        const amount = amountOf(cell)
        if (!amount && isBlank(cell)) continue
        if (!amount) return "badAmount"
        if (amount.fraction.length > decimals) {
          const places = amount.fraction.replace(/0+$/, "").length
          if (places <= MAX_DECIMALS) needed = Math.max(needed, places)
          if (places > decimals) return "tooFine"
        }
        const value = minorOf(amount, decimals) * sign
        if (isFee) fee = value
        else if (minor && value) return "bothWays"
        else minor += value
        written ??= amount
      }
      if (!written) return "noAmount"
      if (Math.abs(minor) + Math.abs(fee) > MAX_AMOUNT_MINOR) return "tooLarge"
      return minor === fee ? "zero" : { minor, fee, written }
    },
    balanceOf(cells) {
      const balance = readAmount(cells[balanceAt] ?? "", decimalMark)
      return balance && minorOf(balance, decimals) * (balance.flag === "out" ? -1 : 1)
    },
    decimalsNeeded: () => needed,
  }
}

/** Some banks write every debit with a minus. An amount of the other sign is a reversal. */
function usualSign({ values }: Column): number {
  return countWhere(values, value => value && value < 0) * 2 > countWhere(values, Boolean) ? -1 : 1
}
