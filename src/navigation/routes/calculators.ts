import { CalculatorsScreen } from "@/screens/calculators/CalculatorsScreen"

export const calculatorRoutes = {
  Calculators: () => CalculatorsScreen,
}
