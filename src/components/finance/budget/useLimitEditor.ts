import { useNavigation } from "@react-navigation/native"
import List from "lucide-react-native/icons/list"
import Pencil from "lucide-react-native/icons/pencil"
import Target from "lucide-react-native/icons/target"
import Trash from "lucide-react-native/icons/trash"

import { askForText } from "@/components/sheets/askForText"
import { showMenu } from "@/components/sheets/showMenu"
import { useCommit } from "@/hooks/useCommit"
import { useRecordStore } from "@/hooks/useRecords"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { limitOf, limitsIn, removeLimit, setLimit } from "@/lib/finance/limits"
import type { EntryFilter } from "@/lib/finance/search"
import { formatForInput } from "@/lib/money/format"
import { parseStoredAmount } from "@/lib/money/parse"
import type { Category } from "@/lib/records/schemas/finance"

import { categoryIcon } from "../categoryIcons"

/** Asks for a category's limit, or the overall one; where there is one already, shows its menu. */
export function useLimitEditor(month: string): (category: Category | null) => Promise<unknown> {
  const navigation = useNavigation()
  const store = useRecordStore()
  const commit = useCommit()
  const country = useCountry()
  const monthName = useDateFormat().month(month)

  return category => {
    const categoryId = category?.id ?? null
    const budget = limitsIn(store.records().budgets, month).get(categoryId)
    const existing = budget && { amountMinor: budget.limitMinor, decimals: budget.decimals }
    const filter: EntryFilter = category ? { categoryIds: [category.id] } : { types: ["expense"] }
    const heading = {
      title: `${category?.name ?? "Monthly"} limit`,
      icon: category ? categoryIcon(category.icon) : Target,
      hue: category?.hue,
    }
    const ask = (): Promise<boolean> =>
      askForText({
        ...heading,
        box: {
          label: `Limit in ${country.currency}`,
          hint: `From ${monthName} on. Earlier months stay as they are.`,
          inputMode: "decimal",
          placeholder: formatForInput(BigInt(0), country),
          selectTextOnFocus: true,
        },
        initial: budget && formatForInput(limitOf(budget), country),
        confirmLabel: "Save",
        submit: text =>
          store.commit(setLimit(month, categoryId, parseStoredAmount(text, country, { existing }))),
      })
    if (!budget) return ask()
    return showMenu({
      ...heading,
      items: [
        { label: "Change limit", icon: Pencil, onPress: ask },
        {
          label: "See entries",
          icon: List,
          onPress: () => navigation.navigate("Entries", { month, filter }),
        },
        {
          label: "Remove limit",
          icon: Trash,
          isDestructive: true,
          onPress: () =>
            commit(removeLimit(month, categoryId), { undo: `No limit from ${monthName} on` }),
        },
      ],
    })
  }
}
