import { useRef, type ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { Input } from "@/components/form/Input"
import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useScientific, type EditEntry } from "@/hooks/calculators/useScientific"
import { calculatorName } from "@/lib/calculators/catalogue"

import { Keypad } from "./Keypad"
import { ReadoutLine } from "./ReadoutLine"
import { RecentResults } from "./RecentResults"

const ANGLES = [
  { value: "deg", label: "Deg" },
  { value: "rad", label: "Rad" },
] as const

export function ScientificCalculator(): ReactElement {
  const { entry, angle, readout, isCalculated, edit, type, select, chooseAngle, calculate } =
    useScientific()
  const display = useRef<ScrollView>(null)
  const editInSight: EditEntry = change => {
    edit(change)
    display.current?.scrollTo({ y: 0, animated: false })
  }
  return (
    <Screen
      title={calculatorName("scientific")}
      hue={modules.Calculators.hue}
      actions={
        <View className="mr-2.5 w-32">
          <SlidingSwitch label="Angles in" options={ANGLES} value={angle} onChange={chooseAngle} />
        </View>
      }
    >
      {/* The outer view scrolls only where the keypad doesn't fit, as on a phone held sideways. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="min-h-28 flex-1">
          <ScrollView
            ref={display}
            nestedScrollEnabled
            keyboardShouldPersistTaps="always"
            className="absolute inset-0"
          >
            <View className="mx-4 mt-1 rounded-[18px] bg-muted px-4 py-2">
              <Input
                aria-label="Expression"
                placeholder="Enter a calculation"
                value={entry.text}
                selection={entry.selection}
                multiline
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                inputMode="none"
                submitBehavior="submit"
                blurOnSubmit
                className="max-h-28 min-h-11 py-2 text-[22px] leading-[28px] web:field-sizing-content"
                onChangeText={type}
                onSelectionChange={event => select(event.nativeEvent.selection)}
                onSubmitEditing={calculate}
              />
              <ReadoutLine readout={readout} isCalculated={isCalculated} />
            </View>
            <RecentResults edit={editInSight} />
          </ScrollView>
        </View>
        <Keypad edit={editInSight} onCalculate={calculate} />
      </ScrollView>
    </Screen>
  )
}
