import type { ReactElement } from "react"

import { AmountField } from "@/components/form/AmountField"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCountry } from "@/hooks/useRegion"
import { emiSchema } from "@/lib/calculators/emi"

import { CalculatorFrame } from "../CalculatorFrame"
import { FieldWithUnits } from "../FieldWithUnits"
import { LoanChart } from "../LoanChart"
import { NumberField } from "../NumberField"
import { RepaymentTable } from "../RepaymentTable"

const UNITS = [
  { value: "months", label: "Months" },
  { value: "years", label: "Years" },
] as const

export function EmiCalculator(): ReactElement {
  const { control, values, setValue, ...calculation } = useCalculation(emiSchema(useCountry()), {
    amount: "",
    rate: "",
    term: "",
    unit: "months",
  })
  return (
    <CalculatorFrame
      id="emi"
      {...calculation}
      renderFigure={({ interestShare }) => <LoanChart interestShare={interestShare} />}
      renderDetail={({ repayments }) => <RepaymentTable repayments={repayments} />}
    >
      <AmountField control={control} name="amount" label="Loan amount" />
      <NumberField control={control} name="rate" label="Yearly interest rate" unit="%" />
      <FieldWithUnits
        label="Term in"
        options={UNITS}
        value={values.unit}
        onChange={unit => setValue("unit", unit)}
      >
        <NumberField control={control} name="term" label="Term" />
      </FieldWithUnits>
    </CalculatorFrame>
  )
}
