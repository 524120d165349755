import type { ReactElement } from "react"

import { Field } from "@/components/form/Field"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCurrentDay } from "@/hooks/useNow"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { salaryDateSchema } from "@/lib/calculators/salaryDate"

import { CalculatorFrame } from "../CalculatorFrame"
import { NumberField } from "../NumberField"
import { PayDateList } from "../PayDateList"

const RULES = [
  { value: "friday", label: "Friday before" },
  { value: "monday", label: "Monday after" },
  { value: "none", label: "No move" },
] as const

export function SalaryDateCalculator(): ReactElement {
  const schema = salaryDateSchema(useCountry(), useDateFormat(), useCurrentDay())
  const { control, values, setValue, ...calculation } = useCalculation(schema, {
    payDay: "",
    rule: "friday",
  })
  return (
    <CalculatorFrame
      id="salaryDate"
      {...calculation}
      renderDetail={({ dates }) => <PayDateList dates={dates} />}
    >
      <NumberField
        control={control}
        name="payDay"
        label="Pay day of the month"
        hint="Enter 31 for the last day of every month."
        inputMode="numeric"
      />
      <Field label="If it falls on a weekend">
        <SlidingSwitch
          label="Weekend rule"
          options={RULES}
          value={values.rule}
          onChange={rule => setValue("rule", rule)}
        />
      </Field>
    </CalculatorFrame>
  )
}
