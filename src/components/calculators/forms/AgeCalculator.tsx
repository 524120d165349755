import type { ReactElement } from "react"
import { Controller } from "react-hook-form"

import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { ChipRow } from "@/components/ui/Chip"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCurrentDay } from "@/hooks/useNow"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { ageSchema } from "@/lib/calculators/age"

import { CalculatorFrame } from "../CalculatorFrame"

export function AgeCalculator(): ReactElement {
  const today = useCurrentDay()
  const schema = ageSchema(useCountry(), useDateFormat())
  const { control, outcome, calculate } = useCalculation(schema, { birth: "", on: today })
  const dates = [
    { name: "birth", title: "Date of birth", choices: [] },
    { name: "on", title: "Age on", choices: [{ label: "Today", value: today }] },
  ] as const
  return (
    <CalculatorFrame id="age" outcome={outcome} calculate={calculate}>
      {dates.map(({ name, ...question }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <Field label={question.title} error={fieldState.error?.message}>
              <ChipRow>
                <DateChip
                  {...question}
                  mode="date"
                  value={field.value || null}
                  onChange={field.onChange}
                />
              </ChipRow>
            </Field>
          )}
        />
      ))}
    </CalculatorFrame>
  )
}
