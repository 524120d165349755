import type { ReactElement } from "react"
import { View } from "react-native"

import { AmountField } from "@/components/form/AmountField"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCountry } from "@/hooks/useRegion"
import { gstSchema, quickGstRates } from "@/lib/calculators/gst"

import { CalculatorFrame } from "../CalculatorFrame"
import { NumberField } from "../NumberField"

const MODES = [
  { value: "add", label: "Add GST" },
  { value: "remove", label: "Remove GST" },
] as const

export function GstCalculator(): ReactElement {
  const country = useCountry()
  const { control, values, setValue, ...calculation } = useCalculation(gstSchema(country), {
    mode: "add",
    amount: "",
    rate: "",
  })
  return (
    <CalculatorFrame id="gst" {...calculation}>
      <SlidingSwitch
        label="Mode"
        options={MODES}
        value={values.mode}
        onChange={mode => setValue("mode", mode)}
      />
      <AmountField
        control={control}
        name="amount"
        label={values.mode === "add" ? "Amount before GST" : "Amount with GST"}
      />
      <View className="gap-1.5">
        <NumberField control={control} name="rate" label="GST rate" unit="%" />
        <ChipRow>
          {quickGstRates(country).map(rate => (
            <Chip
              key={rate}
              role="radio"
              label={`${rate}%`}
              selected={rate === values.rate}
              onPress={() => setValue("rate", rate)}
            />
          ))}
        </ChipRow>
      </View>
    </CalculatorFrame>
  )
}
