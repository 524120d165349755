import Diff from "lucide-react-native/icons/diff"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useCalculation } from "@/hooks/calculators/useCalculation"
import { useCountry } from "@/hooks/useRegion"
import { withOtherSign } from "@/lib/calculators/inputs"
import { percentageSchema } from "@/lib/calculators/percentage"

import { CalculatorFrame } from "../CalculatorFrame"
import { NumberField } from "../NumberField"

const MODES = [
  { value: "of", label: "Percent of" },
  { value: "share", label: "Share" },
  { value: "change", label: "Change" },
] as const

const LABELS = {
  of: { x: "Percent", y: "Of" },
  share: { x: "Part", y: "Whole" },
  change: { x: "From", y: "To" },
}

export function PercentageCalculator(): ReactElement {
  const schema = percentageSchema(useCountry())
  const { control, values, setValue, ...calculation } = useCalculation(schema, {
    mode: "of",
    x: "",
    y: "",
  })
  const labels = LABELS[values.mode]
  return (
    <CalculatorFrame id="percentage" {...calculation}>
      <SlidingSwitch
        label="Question"
        options={MODES}
        value={values.mode}
        onChange={mode => setValue("mode", mode)}
      />
      {(["x", "y"] as const).map(name => (
        <NumberField
          key={name}
          control={control}
          name={name}
          label={labels[name]}
          // The number pad of iOS has no minus.
          after={
            <View className="-mr-3">
              <IconButton
                icon={Diff}
                label={`Change the sign: ${labels[name]}`}
                color="muted-foreground"
                onPress={() => setValue(name, withOtherSign(values[name]))}
              />
            </View>
          }
        />
      ))}
    </CalculatorFrame>
  )
}
