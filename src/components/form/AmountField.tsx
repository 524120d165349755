import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"

import { Text } from "@/components/ui/Text"
import { useCountry } from "@/hooks/useRegion"
import { formatForInput } from "@/lib/money/format"

import { TextField, type TextFieldProps } from "./TextField"

// The React Compiler skips a component that holds a BigInt literal.
const NOTHING = 0n

interface Props<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  isLarge?: boolean
}

/** A text field with the currency's symbol and a number pad. */
export function AmountField<Values extends FieldValues, Output>({
  isLarge,
  ...field
}: Props<Values, Output>): ReactElement {
  const country = useCountry()
  const symbol = (
    <Text variant={isLarge ? "display" : "strong"} className="text-muted-foreground">
      {country.symbol}
    </Text>
  )
  return (
    <TextField
      inputMode="decimal"
      placeholder={formatForInput(NOTHING, country)}
      className={isLarge ? "min-h-[72px] font-bold text-[32px]" : undefined}
      before={!country.symbolAfter && symbol}
      after={country.symbolAfter && symbol}
      {...field}
    />
  )
}
