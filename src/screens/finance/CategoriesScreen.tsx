import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { CategoryRow } from "@/components/finance/categories/CategoryRow"
import { CATEGORY_TYPES } from "@/components/finance/typeOptions"
import { modules } from "@/components/shell/modules"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useRecords } from "@/hooks/useRecords"
import { categoriesOfType } from "@/lib/finance/categories"
import { groupBy } from "@/lib/lists"
import type { Category } from "@/lib/records/schemas/finance"

const SECTIONS = ["Yours", "Built in", "Hidden"] as const

export function CategoriesScreen(): ReactElement {
  const navigation = useNavigation()
  const categories = useRecords(records => records.categories)
  const [type, setType] = useState<Category["type"]>("expense")
  const sections = groupBy(categoriesOfType(categories, type), ({ hidden, builtIn }) =>
    hidden ? "Hidden" : builtIn ? "Built in" : "Yours"
  )
  const add = (): void => navigation.navigate("CategoryForm", { type })
  return (
    <Screen
      title="Categories"
      hue={modules.Finance.hue}
      mainAction={{ label: "New category", icon: Plus, onPress: add }}
    >
      <View className="px-4 py-1">
        <SlidingSwitch<Category["type"]>
          label="Type"
          options={CATEGORY_TYPES}
          value={type}
          onChange={setType}
        />
      </View>
      <Scroll>
        {SECTIONS.filter(title => sections.has(title)).map(title => (
          <View key={title}>
            <SectionHeading title={title} />
            {sections.get(title)?.map(category => (
              <CategoryRow key={category.id} category={category} />
            ))}
          </View>
        ))}
      </Scroll>
    </Screen>
  )
}
