import { useNavigation, type StaticScreenProps } from "@react-navigation/native"
import SearchX from "lucide-react-native/icons/search-x"
import { useDeferredValue, useEffect, useState, type ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { FilterChip } from "@/components/finance/filters/FilterChip"
import { MatchTotals } from "@/components/finance/filters/MatchTotals"
import { ScopeChips } from "@/components/finance/filters/ScopeChips"
import { TransactionList } from "@/components/finance/TransactionList"
import { ENTRY_TYPES } from "@/components/finance/typeOptions"
import { SearchBox } from "@/components/form/SearchBox"
import { modules } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Screen } from "@/components/ui/Screen"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useLedger } from "@/hooks/finance/useLedger"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { findEntries, transactionSearch, type EntryFilter } from "@/lib/finance/search"

/** Without a month, it starts on all time. */
type Params = { month?: string; filter?: EntryFilter; query?: string; isSearch?: boolean }

export function EntriesScreen({ route: { params } }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation()
  const ledger = useLedger()
  const country = useCountry()
  const format = useDateFormat()
  const [shownMonth] = useShownMonth()
  const [month] = useState(params.month ?? shownMonth)
  const [span, setSpan] = useState(params.month ? "month" : "all")
  const [filter, setFilter] = useState(params.filter ?? {})
  const [typed, setTyped] = useState(params.query ?? "")
  const query = useDeferredValue(typed)
  const wanted = { ...filter, query, month: span === "month" ? month : undefined }
  const entries = findEntries(ledger, wanted, country)
  const hasEntries = ledger.transactions.size > 0
  const spans = [
    { value: "month", label: format.month(month) },
    { value: "all", label: "All time" },
  ]

  useEffect(() => void transactionSearch.prepare(ledger.transactions), [ledger.transactions])

  return (
    <Screen
      hue={modules.Finance.hue}
      title={
        <SearchBox
          label="Search by note or amount"
          className="mb-0 ml-0 mr-1.5"
          autoFocus={params.isSearch}
          value={typed}
          onChange={setTyped}
        />
      }
    >
      <TransactionList
        entries={entries}
        subject={JSON.stringify(wanted)}
        header={
          <View className="gap-2 px-4 pt-1">
            <SlidingSwitch label="Period" options={spans} value={span} onChange={setSpan} />
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              className="-mx-4"
              contentContainerClassName="gap-1.5 px-4"
            >
              <FilterChip
                title="Types"
                allLabel="All types"
                options={ENTRY_TYPES}
                picked={filter.types}
                onChange={types => setFilter({ ...filter, types })}
              />
              <ScopeChips filter={filter} onChange={setFilter} />
            </ScrollView>
            {entries.length > 0 && <MatchTotals entries={entries} />}
          </View>
        }
        whenEmpty={
          <EmptyState
            icon={SearchX}
            title={hasEntries ? "No entries match" : "No entries yet"}
            message={
              hasEntries
                ? "Try other words, or fewer filters."
                : "What you record in Finance can be searched and filtered here."
            }
          >
            {!hasEntries && (
              <Button
                variant="tinted"
                label="Record an expense"
                onPress={() => navigation.navigate("TransactionForm", {})}
              />
            )}
            {hasEntries && span === "month" && (
              <Button variant="tinted" label="Search all time" onPress={() => setSpan("all")} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  )
}
