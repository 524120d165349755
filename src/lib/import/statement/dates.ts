import { DAY_MS } from "@/lib/dates/days"
import { toAsciiDigits } from "@/lib/money/numerals"
import { fold } from "@/lib/search/fold"

import { oneOf } from "./phrases"
import type { DateOrder } from "./types"

/** The day that a cell means in each order in which it is a real day. */
export type DateReadings = Record<DateOrder, string | undefined>

const MONTHS = [
  "jan, janu*, janv*, janeiro, jänner, ene, enero, gen, gennaio, sty, stycz*, oca, ocak, ian*, янв*, січ*",
  "feb, febr*, febb*, fév, févr*, fevereiro, lut, lut*, şub, şubat, фев*, лют*",
  "mar, march, mars, marts, märz, mrz, marzo, março, maart, mrt, maret, marca, mart, mac, мар*, бер*",
  "apr, april*, avr, avril, abr, abril, kwi*, nis, nisan, апр*, кві*",
  "may, mai, mayo, maio, mag, maggio, mei, maj, maja, mayıs, мая, май, тра*",
  "jun, june, juni, junio, junho, juin, giu, giugno, cze, czerw*, haz*, iun*, июн*, чер*",
  "jul, july, juli, julio, julho, juil*, lug, luglio, lip, lipca, tem, temmuz, iul*, июл*, лип*",
  "aug, august*, août, aoû, ago, agosto, agu, agustus, agt, ogos, sie, sierp*, ağustos, авг*, сер*",
  "sep, sept*, set, setembro, settembre, wrz*, eyl*, сен*, вер*",
  "oct, octo*, octubre, okt*, out, outubro, ott, ottobre, paź*, eki, ekim, окт*, жов*",
  "nov, novem*, noviembre, lis, listopada, kas, kasım, ноя*, лис*",
  "dec, decem*, dez, dezem*, dic, dicembre, diciembre, des, desember, dis, gru, grud*, ara, aralık, дек*, гру*",
].map(oneOf)

const TIME =
  /(?:^|[\sT,_:-]+?)(?:at |[上下]午 ?|오[전후] )?\d\d?:\d\d(?::\d\d(?:[.,:]\d+)?)?(?: ?[ap]\.?m\.?)?(?: ?(?:Z|UTC|Uhr|[A-Z]{1,3}[SDME]T|WIB))?(?: ?[+-]\d\d?:?(?:\d\d)?)?/i
const NUMERIC =
  /^(?:[a-z]{2,9}\.?,? )?(\d{1,4}) ?[-./年년 ] ?(\d\d?) ?[-./月월' ] ?(\d{1,4})(?: ?[.日일]| ?[гr]\.?)?(?: ?\(.{1,9}\)| (?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|[ -]\d\d[.h]\d\d[.\d]*)?$/i
const DAY_WITH_COLONS = /^(\d{4}):(\d\d):/
const COMPACT = /^(\d{8})(?:[T ]?\d{6}(?:[.[].*)?)?$/
const DAYS_IN_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]
const SERIAL_OF_1970 = 25569

/** The day stays as written: no time or zone beside it moves it. */
export function withoutTime(cell: string): string {
  if (!cell.includes(":")) return cell
  return cell.slice(0, 60).replace(DAY_WITH_COLONS, "$1-$2-").replace(TIME, "").trim()
}

/** Under a date heading, plain numbers count too: 240131, spreadsheet serials and Unix times. */
export function readDate(cell: string, isDateColumn: boolean = false): DateReadings | undefined {
  if (cell.length < 5 || cell.length > 60) return undefined
  const text = withoutTime(toAsciiDigits(cell).replace(/\s+/g, " "))
  const [, first, second, third] = NUMERIC.exec(text) ?? []
  const readings = first
    ? fromNumbers(first, second, third)
    : (fromCompact(text) ?? (isDateColumn ? fromCount(text) : undefined) ?? fromMonthName(text))
  return readings && (readings.dmy || readings.mdy || readings.ymd) ? readings : undefined
}

function inAnyOrder(day: string | undefined): DateReadings {
  return { dmy: day, mdy: day, ymd: day }
}

function fromNumbers(first: string, second: string, third: string): DateReadings {
  const ymd = dayFrom(first, second, third)
  if (first.length > 2) return inAnyOrder(ymd)
  return { dmy: dayFrom(third, second, first), mdy: dayFrom(third, first, second), ymd }
}

function fromPairs(digits: string): DateReadings {
  return fromNumbers(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4))
}

function fromCompact(text: string): DateReadings | undefined {
  const digits = COMPACT.exec(text)?.[1]
  if (!digits) return undefined
  const yearFirst = dayFrom(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6))
  return yearFirst ? inAnyOrder(yearFirst) : fromPairs(digits)
}

function fromCount(text: string): DateReadings | undefined {
  if (/^\d{6}$/.test(text)) return fromPairs(text)
  if (/^[345]\d{4}(?:[.,]\d+)?$/.test(text)) {
    const midnight = new Date((parseInt(text, 10) - SERIAL_OF_1970) * DAY_MS)
    return inAnyOrder(midnight.toISOString().slice(0, 10))
  }
  if (!/^1\d{9}(?:\d{3})?$/.test(text)) return undefined
  const instant = new Date(Number(text.padEnd(13, "0")))
  return fromNumbers(
    `${instant.getFullYear()}`,
    `${instant.getMonth() + 1}`,
    `${instant.getDate()}`
  )
}

function fromMonthName(text: string): DateReadings | undefined {
  const numbers = text.match(/\d+/g)
  if (numbers?.length !== 2) return undefined
  const words = fold(text).match(/[^\d\s.,'/-]+/g) ?? []
  // At most a weekday comes before the month, and "mar" can be either.
  const names = words.filter(word => !/^(?:st|nd|rd|th|er|of|de|del|г|r)$/.test(word))
  if (names.length === 0 || names.length > 2) return undefined
  const month = `${MONTHS.findIndex(name => name.test(names[names.length - 1])) + 1}`
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers
  return inAnyOrder(dayFrom(year, month, day))
}

function dayFrom(yearText: string, month: string, day: string): string | undefined {
  const year = yearOf(yearText)
  const length = Number(month) === 2 && year % 4 !== 0 ? 28 : DAYS_IN_MONTH[Number(month) - 1]
  const exists = year >= 1900 && year <= 2100 && day.length <= 2 && +day >= 1 && +day <= length
  return exists ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : undefined
}

function yearOf(text: string): number {
  const year = Number(text)
  if (text.length === 2) return year + (year < 70 ? 2000 : 1900)
  // Taiwan counts years from 1912, and Thailand from 543 BC.
  if (text.length === 3 && year >= 90 && year < 150) return year + 1911
  return year >= 2500 && year < 2640 ? year - 543 : year
}
