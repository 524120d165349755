import { Decimal } from "decimal.js"

import { MAX_DECIMALS } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import { formatMoney, formatNumber } from "@/lib/money/format"

import type { Headline } from "./outcome"

/** Long enough that no sum or product of a form's numbers is rounded. */
export const Exact = Decimal.clone({ precision: 80, rounding: Decimal.ROUND_HALF_UP })

/** Rounds half up to the currency's smallest unit. */
export function roundAmount(amount: Decimal, country: Country): Decimal {
  return amount.toDecimalPlaces(country.decimals)
}

export function percentOf(percent: Decimal, whole: Decimal): Decimal {
  return whole.times(percent).div(100)
}

export interface Figures {
  money(amount: Decimal): string
  number(value: Decimal, decimals?: number): string
  percent(value: Decimal): string
  /** Without grouping or a symbol, as a field or another app takes it. */
  plain(value: Decimal, decimals?: number): string
  moneyHeadline(label: string, amount: Decimal): Headline
}

/** Writes numbers as the country does. */
export function figuresFor(country: Country): Figures {
  const figures: Figures = {
    money: amount => formatMoney(BigInt(amount.times(10 ** MAX_DECIMALS).toFixed(0)), country),
    number: (value, decimals) => formatNumber(value.toFixed(decimals), country),
    percent: value => `${figures.number(value)}%`,
    plain: (value, decimals) => value.toFixed(decimals).replace(".", country.decimalMark),
    moneyHeadline: (label, amount) => ({
      label,
      shown: figures.money(amount),
      copied: figures.plain(amount, country.decimals),
    }),
  }
  return figures
}
