import { useDeferredValue, useState, type ReactElement } from "react"
import { View } from "react-native"

import { SearchBox } from "@/components/form/SearchBox"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Button } from "@/components/ui/Button"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { Text } from "@/components/ui/Text"
import { openSheet, type CloseSheet } from "@/hooks/sheets"
import { useRecords } from "@/hooks/useRecords"
import { findLinkable, type LinkTarget } from "@/lib/reminders/linkable"

import { LinkedRow } from "./LinkedRow"

const SHOWN = 5
const TARGETS = [
  { value: "tasks", label: "Task" },
  { value: "transactions", label: "Transaction" },
] as const

/** Resolves to the id of the chosen task or transaction. */
export function askForLink(first: LinkTarget): Promise<string | undefined> {
  return openSheet<string>(close => <LinkSheet first={first} close={close} />)
}

function LinkSheet({
  first,
  close,
}: {
  first: LinkTarget
  close: CloseSheet<string>
}): ReactElement {
  const records = useRecords(all => all)
  const [target, setTarget] = useState(first)
  const [query, setQuery] = useState("")
  const [limit, setLimit] = useState(SHOWN)
  const { ids, more } = findLinkable(records, target, useDeferredValue(query), limit)
  const things = target === "tasks" ? "open tasks" : "transactions"
  return (
    <SheetBody title="Link to" onClose={close}>
      <SlidingSwitch<LinkTarget>
        label="Link to"
        options={TARGETS}
        value={target}
        onChange={setTarget}
      />
      <SearchBox label={`Search ${target}`} value={query} className="m-0" onChange={setQuery} />
      <View className="-mx-4 min-h-[340px]">
        {ids.map(id => (
          <LinkedRow key={id} id={id} onPress={() => close(id)} />
        ))}
        {more > 0 && (
          <Button variant="ghost" label="Show more" onPress={() => setLimit(limit + 20)} />
        )}
        {ids.length === 0 && (
          <Text className="px-4 py-10 text-center text-muted-foreground">
            {query ? `No ${things} match that.` : `You have no ${things} yet.`}
          </Text>
        )}
      </View>
    </SheetBody>
  )
}
