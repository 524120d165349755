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

/** `part` as a percentage of `whole`, which is above zero, to one decimal: "12.5%", "<0.1%". */
export function formatShare(part: Money, whole: Money, country: Country): string {
  const tenths = (part * 2000n + whole) / (whole * 2n)
  if (tenths === 0n && part > 0n) return `<${formatNumber("0.1", country)}%`
  return `${formatNumber(`${tenths / 10n}.${tenths % 10n || ""}`, country)}%`
}

const SCALES = Object.entries({ T: 1e12, B: 1e9, M: 1e6, k: 1e3 })
const LAKH_SCALES = Object.entries({ Cr: 1e7, L: 1e5, k: 1e3 })

/** A short figure for a chart's axis: "1.5k", "2M", "4L". */
export function formatCompact(value: number, country: Country): string {
  const scales = country.lakhGrouping ? LAKH_SCALES : SCALES
  const [suffix, size] = scales.find(([, start]) => value >= start) ?? ["", 1]
  return formatNumber(String(Number((value / size).toPrecision(3))), country) + suffix
}
