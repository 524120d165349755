import type { Decimal } from "decimal.js"
import { z } from "zod"

import { UserFacingError } from "@/lib/errors"
import { parsedText, refuseField } from "@/lib/forms"
import type { Country } from "@/lib/money/country"
import { countOf } from "@/lib/text"

import { amountIn, numberIn } from "./inputs"
import { Exact, figuresFor, roundAmount } from "./numbers"
import type { Fact, Outcome } from "./outcome"

const MAX_TABLE_MONTHS = 1200
const MAX_MONTHS = 1_000_000
const DECIMAL_STRING = /^(?=\.?\d)\d{0,400}(\.\d{0,400})?(e[+-]?\d{1,3})?$/i

/** P·r·(1+r)^n / ((1+r)^n − 1), or P/n without interest, rounded half up to `decimals`. */
export function monthlyInstalment(
  principal: string,
  annualPercent: string,
  months: number,
  decimals: number = 2
): string {
  const [loan, rate] = [principal, annualPercent].map(text => {
    if (DECIMAL_STRING.test(text.trim())) return new Exact(text.trim())
    throw new UserFacingError("The loan and its rate must be numbers, and not below zero.")
  })
  if (loan.isZero()) throw new UserFacingError("The loan must be more than zero.")
  if (!Number.isInteger(months) || months < 1 || months > MAX_MONTHS)
    throw new UserFacingError(`The term must be 1 to ${countOf(MAX_MONTHS, "whole month")}.`)

  // A tiny rate cancels as many digits as it has decimals.
  const Wide = Exact.clone({ precision: 60 + loan.sd(true) + 2 * (rate.sd(true) + rate.dp()) })
  if (rate.isZero()) return Wide.div(loan, months).toFixed(decimals)
  // r itself seldom ends, so 1200 is divided out last and an exact half stays one.
  const flat = Wide.pow(1200, months)
  const growth = Wide.add(1200, rate).pow(months).minus(flat)
  const interest = Wide.mul(loan, rate)
  return interest.plus(interest.times(flat).div(growth)).div(1200).toFixed(decimals)
}

export interface Repayment {
  month: number
  principal: Decimal
  interest: Decimal
  balance: Decimal
}

interface Loan {
  amount: Decimal
  rate: Decimal
  months: number
  instalment: Decimal
}

/** Interest is rounded each month, as a lender does, and the last instalment clears what is left. */
function repaymentsOf({ amount, rate, months, instalment }: Loan, country: Country): Repayment[] {
  const repayments: Repayment[] = []
  for (let month = 1, balance = amount; balance.gt(0); month++) {
    const interest = roundAmount(balance.times(rate).div(1200), country)
    const principal = month === months ? balance : Exact.min(balance, instalment.minus(interest))
    balance = balance.minus(principal)
    repayments.push({ month, principal, interest, balance })
  }
  return repayments
}

export interface EmiOutcome extends Outcome {
  /** The whole percent of all that is paid which is interest. */
  interestShare: number
  repayments: Repayment[]
}

function outcomeOf(loan: Loan, country: Country): EmiOutcome {
  const { money, number, moneyHeadline } = figuresFor(country)
  const repayments = repaymentsOf(loan, country)
  const interest = Exact.sum(...repayments.map(repayment => repayment.interest))
  const total = loan.amount.plus(interest)
  const last = total.minus(loan.instalment.times(repayments.length - 1))
  const facts: Fact[] = [
    ["Total interest", money(interest)],
    ["Total to pay", money(total)],
  ]
  if (!last.eq(loan.instalment)) facts.push(["Last instalment", money(last)])
  return {
    headline: moneyHeadline("Monthly instalment", loan.instalment),
    facts,
    working: loan.rate.isZero()
      ? [`${money(loan.amount)} ÷ ${countOf(loan.months, "month")}`]
      : [
          "P × r × (1 + r)ⁿ ÷ ((1 + r)ⁿ − 1)",
          `P = ${money(loan.amount)}`,
          `r = ${number(loan.rate)} ÷ 1200, n = ${countOf(loan.months, "month")}`,
        ],
    interestShare: interest.times(100).div(total).round().toNumber(),
    repayments,
  }
}

type EmiForm = Record<"amount" | "rate" | "term", string> & { unit: "months" | "years" }

export function emiSchema(country: Country): z.ZodType<EmiOutcome, EmiForm> {
  return z
    .object({
      amount: parsedText(amountIn(country)),
      rate: parsedText(numberIn(country, 0, 1000)),
      term: parsedText(numberIn(country, 0, MAX_TABLE_MONTHS)),
      unit: z.enum(["months", "years"]),
    })
    .transform(({ amount, rate, term, unit }, context) => {
      const length = term.times(unit === "years" ? 12 : 1)
      if (length.lt(1) || length.gt(MAX_TABLE_MONTHS))
        return refuseField(context, ["term"], "The term can be from 1 month to 100 years.")
      if (!length.isInteger())
        return refuseField(context, ["term"], "The term must come to whole months.")
      const months = length.toNumber()
      const instalment = monthlyInstalment(
        amount.toFixed(),
        rate.toFixed(),
        months,
        country.decimals
      )
      return outcomeOf({ amount, rate, months, instalment: new Exact(instalment) }, country)
    })
}
