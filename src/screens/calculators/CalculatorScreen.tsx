import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"

import { AgeCalculator } from "@/components/calculators/forms/AgeCalculator"
import { BmiCalculator } from "@/components/calculators/forms/BmiCalculator"
import { DiscountCalculator } from "@/components/calculators/forms/DiscountCalculator"
import { EmiCalculator } from "@/components/calculators/forms/EmiCalculator"
import { GstCalculator } from "@/components/calculators/forms/GstCalculator"
import { PercentageCalculator } from "@/components/calculators/forms/PercentageCalculator"
import { SalaryDateCalculator } from "@/components/calculators/forms/SalaryDateCalculator"
import { TaxCalculator } from "@/components/calculators/forms/TaxCalculator"
import { ScientificCalculator } from "@/components/calculators/scientific/ScientificCalculator"
import type { CalculatorId } from "@/lib/calculators/catalogue"

// Each is behind a function, so only the one that is opened loads.
const SCREENS: Record<CalculatorId, () => ReactElement> = {
  emi: () => <EmiCalculator />,
  gst: () => <GstCalculator />,
  tax: () => <TaxCalculator />,
  percentage: () => <PercentageCalculator />,
  age: () => <AgeCalculator />,
  bmi: () => <BmiCalculator />,
  scientific: () => <ScientificCalculator />,
  salaryDate: () => <SalaryDateCalculator />,
  discount: () => <DiscountCalculator />,
}

export function CalculatorScreen({ route }: StaticScreenProps<{ id: CalculatorId }>): ReactElement {
  return SCREENS[route.params.id]()
}
