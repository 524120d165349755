import type { ComponentProps, ReactElement } from "react"

import { useCountry } from "@/hooks/useRegion"
import type { Money } from "@/lib/money/amount"
import { formatMoney } from "@/lib/money/format"

import { Text } from "./Text"

type Variant = NonNullable<ComponentProps<typeof Text>["variant"]>

const LONG_LENGTH = 13
const SMALLER: Partial<Record<Variant, Variant>> = {
  display: "title",
  title: "strong",
  strong: "label",
}

interface Props {
  value: Money
  plus?: boolean
  variant?: Variant
  className?: string
}

/** A long amount takes the next smaller size. No digit is ever cut off. */
export function Amount({ value, plus, variant = "strong", className }: Props): ReactElement {
  const text = formatMoney(value, useCountry(), { plus })
  return (
    <Text
      variant={text.length > LONG_LENGTH ? (SMALLER[variant] ?? variant) : variant}
      className={className}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {text}
    </Text>
  )
}
