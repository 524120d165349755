import { z } from "zod"

import { parsedText } from "@/lib/forms"
import { moneyOf, type StoredAmount } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import { formatForInput } from "@/lib/money/format"
import { parseStoredAmount } from "@/lib/money/parse"
import type { Account } from "@/lib/records/schemas/finance"

import { distinctName } from "./names"

export interface AccountFormValues {
  name: string
  opening: string
  /** Stands for the minus sign, which a number pad may lack. */
  isOwed: boolean
}

function unsignedOpening({ openingBalance, decimals }: Account): StoredAmount {
  return { amountMinor: Math.abs(openingBalance), decimals }
}

export function accountFormValues(country: Country, account?: Account): AccountFormValues {
  return {
    name: account?.name ?? "",
    opening: account?.openingBalance
      ? formatForInput(moneyOf(unsignedOpening(account)), country)
      : "",
    isOwed: (account?.openingBalance ?? 0) < 0,
  }
}

export function accountFormSchema(
  id: string,
  accounts: readonly Account[],
  country: Country
): z.ZodType<Account, AccountFormValues> {
  const account = accounts.find(each => each.id === id)
  const rules = { signed: true, existing: account && unsignedOpening(account) }
  return z
    .object({
      name: parsedText(name => distinctName({ id, name }, accounts)),
      opening: parsedText(text => parseStoredAmount(text.trim() || "0", country, rules)),
      isOwed: z.boolean(),
    })
    .transform(({ name, opening: { amountMinor, decimals }, isOwed }) => ({
      ...account,
      id,
      name,
      openingBalance: isOwed && amountMinor > 0 ? -amountMinor : amountMinor,
      decimals,
    }))
}
