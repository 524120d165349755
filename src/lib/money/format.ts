import { MAX_DECIMALS, type Money } from "./amount"
import type { Country } from "./country"

/** A decimal string such as "-1234.5" with the country's grouping and decimal mark. */
export function formatNumber(decimal: string, country: Country): string {
  const [whole, fraction] = decimal.split(".")
  const groupStarts = country.lakhGrouping ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g
  const grouped = whole.replace(groupStarts, country.groupMark)
  return fraction ? grouped + country.decimalMark + fraction : grouped
}

/** "-1234.50". A fraction that `decimals` would hide gets more of them. */
export function toDecimalString(value: Money, decimals: number): string {
  const digits = (value < 0n ? -value : value).toString().padStart(MAX_DECIMALS + 1, "0")
  const fraction = digits.slice(-MAX_DECIMALS)
  const needed = fraction.replace(/0+$/, "").length
  const shown = needed > decimals ? Math.max(needed, 2) : decimals
  const whole = (value < 0n ? "-" : "") + digits.slice(0, -MAX_DECIMALS)
  return shown > 0 ? `${whole}.${fraction.slice(0, shown)}` : whole
}

/** "₹1,23,456.50", "-1.234,50 €". With `plus`, an amount above zero shows its sign too. */
export function formatMoney(
  value: Money,
  country: Country,
  { plus = false }: { plus?: boolean } = {}
): string {
  const sign = value < 0n ? "-" : plus && value > 0n ? "+" : ""
  const number = formatNumber(
    toDecimalString(value < 0n ? -value : value, country.decimals),
    country
  )
  const gap = country.symbolSpaced ? " " : ""
  return (
    sign + (country.symbolAfter ? number + gap + country.symbol : country.symbol + gap + number)
  )
}

/** The amount as a form field shows it for editing. */
export function formatForInput(value: Money, country: Country): string {
  return toDecimalString(value, country.decimals).replace(".", country.decimalMark)
}
