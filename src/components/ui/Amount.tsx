import type { ComponentProps, ReactElement } from "react"

import { useCountry } from "@/hooks/useRegion"
import type { Money } from "@/lib/money/amount"
import { formatMoney } from "@/lib/money/format"

import { Text } from "./Text"

interface Props extends Pick<ComponentProps<typeof Text>, "variant" | "className"> {
  value: Money
  plus?: boolean
}

export function Amount({ value, plus, variant = "strong", className }: Props): ReactElement {
  return (
    <Text variant={variant} className={className} style={{ fontVariant: ["tabular-nums"] }}>
      {formatMoney(value, useCountry(), { plus })}
    </Text>
  )
}
