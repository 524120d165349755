import { builtInCategories, cashAccount } from "@/lib/finance/builtIn"
import { countryOf, currencySettings } from "@/lib/money/country"

import { mapCollections, type RecordLists } from "./collections"
import { settingsSchema } from "./schemas/settings"

/** What a fresh install holds. */
export function startingRecords(regionCode: string | null): RecordLists {
  const country = countryOf(regionCode)
  return {
    ...mapCollections(() => []),
    accounts: [cashAccount(country.decimals)],
    categories: builtInCategories,
    settings: settingsSchema.parse(currencySettings(country)),
  }
}
