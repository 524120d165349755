import { builtInCategories, cashAccount } from "@/lib/finance/builtIn"
import { countryOf, currencySettings } from "@/lib/money/country"

import { mapCollections, type RecordLists } from "./collections"
import { settingsSchema, type Settings } from "./schemas/settings"

/** What a fresh install holds. */
export function startingRecords(
  regionCode: string | null,
  settings?: Partial<Settings>
): RecordLists {
  const country = countryOf(regionCode)
  return {
    ...mapCollections(() => []),
    accounts: [cashAccount(country.decimals)],
    categories: builtInCategories,
    settings: settingsSchema.parse({ ...currencySettings(country), ...settings }),
  }
}
