import { countries, type Country } from "./country"

const RUPEES = "INR PKR LKR NPR MUR SCR"
const SPOKEN: Record<string, string> = {
  "rs ₨ rupee rupees": RUPEES,
  "euro euros": "EUR",
  quid: "GBP",
  "yen 円": "JPY",
  "yuan rmb 元": "CNY",
  "tk taka": "BDT",
  "dh dhs dirham dirhams": "AED MAD",
  "sr riyal riyals": "SAR QAR",
  "sh shs shillings": "KES TZS UGX",
  kshs: "KES",
  tshs: "TZS",
  "br birr": "ETB",
  "n naira": "NGN",
  "p peso pesos": "PHP",
  "peso pesos": "MXN ARS CLP COP",
  đ: "VND",
  baht: "THB",
  nrs: "NPR",
  s$: "SGD",
  "₵ cedis": "GHS",
}

// Everyday words too, so they name a currency only where it is the owner's.
const ALSO_WORDS = /^(?:[a-z]{1,2}|all|amd|bam|bob|cop|cup|gel|mad|mop|pen|ron|rub|sos|top|try)$/

const keyOf = (label: string): string => label.toLowerCase().replace(/\s/, " ").replace(/\.$/, "")

const currenciesByLabel = new Map<string, Set<string>>()
function register(label: string, currency: string): void {
  const key = keyOf(label)
  currenciesByLabel.set(key, (currenciesByLabel.get(key) ?? new Set<string>()).add(currency))
}
for (const { currency, symbol } of countries) {
  const spoken = symbol.endsWith("$") ? ["$", "dollar", "dollars"] : []
  for (const label of [currency, symbol, ...spoken]) register(label, currency)
}
for (const [labels, currencies] of Object.entries(SPOKEN)) {
  for (const label of labels.split(" ")) {
    for (const currency of currencies.split(" ")) register(label, currency)
  }
}

export type CurrencyMatch = "own" | "foreign"

/** Whose currency a symbol, code or name stands for, if it stands for one. */
export function matchCurrency(label: string, country: Country): CurrencyMatch | undefined {
  const key = keyOf(label)
  if (key === "bucks" || (/^pounds?$/.test(key) && country.symbol.endsWith("£"))) return "own"
  const currencies = currenciesByLabel.get(key)
  if (currencies?.has(country.currency)) return "own"
  return currencies && !ALSO_WORDS.test(key) ? "foreign" : undefined
}
