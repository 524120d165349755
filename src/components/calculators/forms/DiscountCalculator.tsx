import type { ReactElement } from "react"

import { AmountField } from "@/components/form/AmountField"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCountry } from "@/hooks/useRegion"
import { discountSchema } from "@/lib/calculators/discount"

import { CalculatorFrame } from "../CalculatorFrame"
import { FieldWithUnits } from "../FieldWithUnits"
import { NumberField } from "../NumberField"

const KINDS = [
  { value: "percent", label: "Percent" },
  { value: "amount", label: "Amount" },
] as const

const DISCOUNTS = [
  { name: "first", label: "Discount", placeholder: "" },
  { name: "second", label: "Second discount", placeholder: "Optional" },
] as const

export function DiscountCalculator(): ReactElement {
  const country = useCountry()
  const { control, values, setValue, ...calculation } = useCalculation(discountSchema(country), {
    price: "",
    first: { kind: "percent", off: "" },
    second: { kind: "percent", off: "" },
  })
  return (
    <CalculatorFrame id="discount" {...calculation}>
      <AmountField control={control} name="price" label="Price" />
      {DISCOUNTS.map(({ name, ...field }) => (
        <FieldWithUnits
          key={name}
          label={`${field.label} as`}
          options={KINDS}
          value={values[name].kind}
          onChange={kind => setValue(`${name}.kind`, kind)}
        >
          {values[name].kind === "percent" ? (
            <NumberField control={control} name={`${name}.off`} unit="%" {...field} />
          ) : (
            <AmountField control={control} name={`${name}.off`} {...field} />
          )}
        </FieldWithUnits>
      ))}
    </CalculatorFrame>
  )
}
