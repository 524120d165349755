import type { LucideIcon } from "lucide-react-native"
import Delete from "lucide-react-native/icons/delete"

import {
  entryOf,
  erase,
  insert,
  startAfterResult,
  type Entry,
} from "@/lib/calculators/scientific/entry"
import type { DecimalMark } from "@/lib/money/country"

export interface Key {
  label: string
  spoken: string
  icon?: LucideIcon
  tone: "digit" | "operator" | "function" | "erasing"
  change(entry: Entry, isSolved: boolean): Entry
}

function typing(
  tone: Key["tone"],
  label: string,
  spoken: string = label,
  text: string = label
): Key {
  const change: Key["change"] = (entry, isSolved) =>
    isSolved ? startAfterResult(text) : insert(entry, text)
  return { label, spoken, tone, change }
}

const digits = (row: string): Key[] => Array.from(row, digit => typing("digit", digit))
const operator = (label: string, spoken: string): Key => typing("operator", label, spoken)
const symbol = (label: string, spoken: string, text?: string): Key =>
  typing("function", label, spoken, text)
const call = (name: string, spoken: string): Key => symbol(name, spoken, `${name}(`)

export const keyRows: Key[][] = [
  [
    call("sin", "Sine"),
    call("cos", "Cosine"),
    call("tan", "Tangent"),
    call("ln", "Natural logarithm"),
    call("log", "Logarithm"),
    call("√", "Square root"),
  ],
  [
    call("asin", "Inverse sine"),
    call("acos", "Inverse cosine"),
    call("atan", "Inverse tangent"),
    call("abs", "Absolute value"),
    symbol("EE", "Times ten to the power", "E"),
    symbol("^", "Power"),
  ],
  [
    symbol("π", "Pi"),
    symbol("e", "Euler’s number"),
    symbol("n!", "Factorial", "!"),
    symbol("%", "Percent"),
    symbol("(", "Open bracket"),
    symbol(")", "Close bracket"),
  ],
  [
    ...digits("789"),
    { label: "⌫", spoken: "Backspace", icon: Delete, tone: "erasing", change: erase },
    { label: "AC", spoken: "All clear", tone: "erasing", change: () => entryOf("") },
  ],
  [...digits("456"), operator("×", "Times"), operator("÷", "Divided by")],
  [...digits("123"), operator("+", "Plus"), operator("−", "Minus")],
]

/** The keys that share the last row with Calculate. */
export function lastKeys(mark: DecimalMark): Key[] {
  return [...digits("0"), typing("digit", mark, "Decimal mark"), typing("digit", "Ans")]
}
