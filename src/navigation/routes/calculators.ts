import { CalculatorScreen } from "@/screens/calculators/CalculatorScreen"
import { CalculatorsScreen } from "@/screens/calculators/CalculatorsScreen"

export const calculatorRoutes = {
  Calculators: () => CalculatorsScreen,
  Calculator: () => CalculatorScreen,
}
