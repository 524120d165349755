import type { ReactElement } from "react"

import { Chip, ChipStrip } from "@/components/ui/Chip"
import type { Search } from "@/hooks/search/useSearch"

/** Narrows the results to one of the groups that have any. */
export function GroupChips({
  groups,
  scope,
  narrowTo,
}: Pick<Search, "groups" | "scope" | "narrowTo">): ReactElement | null {
  if (groups.length < 2) return null
  return (
    <ChipStrip>
      {[undefined, ...groups.map(group => group.name)].map(name => (
        <Chip
          key={name ?? "All"}
          role="radio"
          label={name ?? "All"}
          selected={name === scope}
          onPress={() => narrowTo(name)}
        />
      ))}
    </ChipStrip>
  )
}
