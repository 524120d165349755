import { builtInCategories, cashAccount } from "@/lib/finance/builtIn"
import { countryOf, currencySettings } from "@/lib/money/country"

import { mapCollections, type RecordLists } from "./collections"
import type { Settings } from "./schemas/settings"

// Spelt out, so that a first launch needn't load the schemas.
const defaultSettings: Omit<Settings, keyof ReturnType<typeof currencySettings>> = {
  theme: "system",
  appLock: false,
  biometric: false,
  pinHash: null,
  pinSalt: null,
  notesKey: null,
  vaultSort: "newest",
  analyticsEnabled: true,
  lastBackupAt: null,
  changedSince: null,
  backupPutOffAt: null,
  taxSlabs: [],
  angleUnit: "deg",
  recentResults: [],
  lastAnswer: null,
}

/** What a fresh install holds. */
export function startingRecords(
  regionCode: string | null,
  settings: Partial<Settings> = {}
): RecordLists {
  const country = countryOf(regionCode)
  const given = Object.entries(settings).filter(([, value]) => value !== undefined)
  return {
    ...mapCollections(() => []),
    accounts: [cashAccount(country.decimals)],
    categories: builtInCategories,
    settings: { ...currencySettings(country), ...defaultSettings, ...Object.fromEntries(given) },
  }
}
