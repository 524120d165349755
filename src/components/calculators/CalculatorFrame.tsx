import { useRef, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { useReducedMotion } from "react-native-reanimated"

import { FormScreen } from "@/components/form/FormScreen"
import { modules } from "@/components/shell/modules"
import { calculatorName, type CalculatorId } from "@/lib/calculators/catalogue"
import type { Outcome } from "@/lib/calculators/outcome"

import { ResultCard } from "./ResultCard"

// Leaves the last field in sight above the result.
const ROOM_ABOVE_RESULT = 96

interface Props<Result> {
  id: CalculatorId
  outcome: Result | null
  calculate(): void
  /** A chart or scale inside the result's card. */
  renderFigure?(outcome: Result): ReactNode
  /** A table or list below the card. */
  renderDetail?(outcome: Result): ReactNode
  /** The fields. */
  children: ReactNode
}

/** The screen of a form calculator: its fields, Calculate and the result. */
export function CalculatorFrame<Result extends Outcome>({
  id,
  outcome,
  calculate,
  renderFigure,
  renderDetail,
  children,
}: Props<Result>): ReactElement {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null)
  const revealed = useRef<Result>(null)
  const resultTop = useRef(0)
  const animated = !useReducedMotion()

  async function scrollToResult(): Promise<void> {
    // The form scrolls by itself while the keyboard closes.
    await KeyboardController.dismiss()
    scroll.current?.scrollTo({ y: Math.max(0, resultTop.current - ROOM_ABOVE_RESULT), animated })
  }

  function calculateAndShow(): void {
    calculate()
    if (outcome) void scrollToResult()
  }

  // A result that comes back because an edit was undone must not pull the screen from the field.
  function placeResult(top: number): void {
    resultTop.current = top
    if (revealed.current !== outcome) void scrollToResult()
    revealed.current = outcome
  }

  return (
    <FormScreen
      title={calculatorName(id)}
      hue={modules.Calculators.hue}
      scrollRef={scroll}
      mainAction={{ label: "Calculate", onPress: calculateAndShow }}
    >
      {children}
      {outcome && (
        <View className="gap-2" onLayout={event => placeResult(event.nativeEvent.layout.y)}>
          <ResultCard outcome={outcome}>{renderFigure?.(outcome)}</ResultCard>
          {renderDetail && <View className="-mx-4">{renderDetail(outcome)}</View>}
        </View>
      )}
    </FormScreen>
  )
}
