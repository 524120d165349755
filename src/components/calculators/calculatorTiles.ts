import type { LucideIcon } from "lucide-react-native"
import Cake from "lucide-react-native/icons/cake"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import Landmark from "lucide-react-native/icons/landmark"
import Layers from "lucide-react-native/icons/layers"
import Percent from "lucide-react-native/icons/percent"
import Radical from "lucide-react-native/icons/radical"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import Tag from "lucide-react-native/icons/tag"
import Weight from "lucide-react-native/icons/weight"

import type { CalculatorId } from "@/lib/calculators/catalogue"
import type { Hue } from "@/lib/hues"

type TileLook = { icon: LucideIcon; hue: Hue; caption: string }

export const calculatorTiles: Record<CalculatorId, TileLook> = {
  emi: { icon: Landmark, hue: "teal", caption: "What a loan costs a month" },
  gst: { icon: ReceiptText, hue: "orange", caption: "Add it to a price, or take it out" },
  tax: { icon: Layers, hue: "violet", caption: "Income tax from your own slabs" },
  percentage: { icon: Percent, hue: "blue", caption: "Parts, shares and changes" },
  age: { icon: Cake, hue: "pink", caption: "Years, months and days" },
  bmi: { icon: Weight, hue: "green", caption: "Your weight for your height" },
  scientific: { icon: Radical, hue: "slate", caption: "Sums, powers and angles" },
  salaryDate: { icon: CalendarCheck, hue: "amber", caption: "Your next twelve pay days" },
  discount: { icon: Tag, hue: "red", caption: "What you pay and save" },
}
