import type { ReactElement } from "react"
import { View } from "react-native"

import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCountry } from "@/hooks/useRegion"
import { bmiSchema } from "@/lib/calculators/bmi"

import { BmiScale } from "../BmiScale"
import { CalculatorFrame } from "../CalculatorFrame"
import { NumberField } from "../NumberField"

const UNITS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
] as const

export function BmiCalculator(): ReactElement {
  const { control, values, setValue, ...calculation } = useCalculation(bmiSchema(useCountry()), {
    units: "metric",
    centimetres: "",
    kilograms: "",
    feet: "",
    inches: "",
    pounds: "",
  })
  return (
    <CalculatorFrame
      id="bmi"
      {...calculation}
      renderFigure={({ index, band }) => <BmiScale index={index} band={band} />}
    >
      <SlidingSwitch
        label="Units"
        options={UNITS}
        value={values.units}
        onChange={units => setValue("units", units)}
      />
      {values.units === "metric" ? (
        <View key="metric" className="gap-4">
          <NumberField control={control} name="centimetres" label="Height" unit="cm" />
          <NumberField control={control} name="kilograms" label="Weight" unit="kg" />
        </View>
      ) : (
        <View key="imperial" className="gap-4">
          <View className="flex-row gap-2">
            <NumberField
              control={control}
              name="feet"
              label="Height"
              unit="ft"
              fieldClassName="flex-1"
            />
            <NumberField
              control={control}
              name="inches"
              label="Inches"
              unit="in"
              fieldClassName="flex-1"
            />
          </View>
          <NumberField control={control} name="pounds" label="Weight" unit="lb" />
        </View>
      )}
    </CalculatorFrame>
  )
}
