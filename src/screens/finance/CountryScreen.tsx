import { useNavigation } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import SearchX from "lucide-react-native/icons/search-x"
import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { CountryRow } from "@/components/finance/CountryRow"
import { useScrollReset } from "@/hooks/useScrollReset"
import { SearchBox } from "@/components/form/SearchBox"
import { EmptyState } from "@/components/ui/EmptyState"
import { Icon } from "@/components/ui/Icon"
import { List } from "@/components/ui/List"
import { Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { useCommit } from "@/hooks/useCommit"
import { useCountry } from "@/hooks/useRegion"
import { useSingleRun } from "@/hooks/useSingleRun"
import { countries, currencySettings, type Country } from "@/lib/money/country"
import { findCountries } from "@/lib/money/countrySearch"
import { patchSettings } from "@/lib/records/changes"

export function CountryScreen(): ReactElement {
  const navigation = useNavigation()
  const commit = useCommit()
  const current = useCountry()
  const [query, setQuery] = useState("")
  const scrolling = useScrollReset(query)
  const shown = query.trim() ? findCountries(query) : [...new Set([current, ...countries])]
  const choose = useSingleRun(async (country: Country) => {
    const isSaved = await commit(() => [patchSettings(currencySettings(country))])
    if (isSaved && navigation.isFocused()) navigation.goBack()
  })
  return (
    <Screen title="Country" hue="blue">
      <SearchBox label="Search countries or currencies" value={query} onChange={setQuery} />
      <Text variant="caption" className="border-b border-border px-4 pb-3 pt-1">
        This sets how amounts are written. Nothing is converted: 100 stays 100.
      </Text>
      <List
        {...scrolling}
        data={shown.map(country => ({ id: country.code, country }))}
        renderItem={({ item: { country } }) => (
          <CountryRow
            country={country}
            trailing={
              country === current && (
                <View role="img" aria-label="Chosen">
                  <Icon icon={Check} color="blue-ink" />
                </View>
              )
            }
            onPress={() => choose(country)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No country matches"
            message="Try its English name, or a currency code such as EUR."
          />
        }
      />
    </Screen>
  )
}
