import type { ReactElement } from "react"

import { useLedger } from "@/hooks/finance/useLedger"
import { categoriesOfType, UNCATEGORISED } from "@/lib/finance/categories"
import type { EntryFilter } from "@/lib/finance/search"

import { categoryIcon, categoryOption } from "../categoryIcons"
import { CATEGORY_TYPES } from "../typeOptions"
import { FilterChip } from "./FilterChip"

interface Props {
  filter: EntryFilter
  onChange(filter: EntryFilter): void
}

/** The chips that narrow a list or a report to some categories and accounts. */
export function ScopeChips({ filter, onChange }: Props): ReactElement {
  const { accounts, categories } = useLedger()
  return (
    <>
      <FilterChip<string | null>
        title="Categories"
        allLabel="All categories"
        options={[
          ...CATEGORY_TYPES.flatMap(type => categoriesOfType(categories, type.value)).map(
            categoryOption
          ),
          { value: null, label: UNCATEGORISED.name, icon: categoryIcon(UNCATEGORISED.icon) },
        ]}
        picked={filter.categoryIds}
        onChange={categoryIds => onChange({ ...filter, categoryIds })}
      />
      <FilterChip
        title="Accounts"
        allLabel="All accounts"
        options={accounts.all().map(({ id, name }) => ({ value: id, label: name }))}
        picked={filter.accountIds}
        onChange={accountIds => onChange({ ...filter, accountIds })}
      />
    </>
  )
}
