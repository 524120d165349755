import { useState } from "react"

import { useRecords, useRecordStore } from "@/hooks/useRecords"
import type { Line, Placement } from "@/lib/import/ledger/lines"
import { payeeOf, planImport, type Picks, type Plan } from "@/lib/import/ledger/plan"
import type { Source } from "@/lib/import/ledger/source"
import { suggestTarget, type Target } from "@/lib/import/ledger/target"

/** An import as the owner has arranged it so far. */
export interface ImportDraft {
  plan: Plan
  placement: Placement
  picks: Picks
  /** Whether leaving would lose work on rows or categories. */
  isEdited: boolean
  setTarget(target: Partial<Target>): void
  tick(line: Line, isTicked: boolean): void
  flip(line: Line): void
  setTransfer(line: Line, otherAccountId: string | null): void
  /** For every row of the line's payee. */
  setCategory(line: Line, categoryId: string | null): void
}

function usePlan(source: Source, placement: Placement): Plan {
  const store = useRecordStore()
  // The entries are held still, or the import would be matched against itself as the screen leaves.
  const [{ transactions, budgets }] = useState(store.records)
  const accounts = useRecords(records => records.accounts)
  const categories = useRecords(records => records.categories)
  return planImport({ accounts, categories, transactions, budgets }, source, placement)
}

export function useImportDraft(source: Source): ImportDraft {
  const store = useRecordStore()
  const [records] = useState(store.records)
  const [chosen, setChosen] = useState<Partial<Placement>>({})
  const [picks, setPicks] = useState<Picks>({})
  const placement = { ...suggestTarget(records, source), ...chosen }
  return {
    plan: usePlan(source, placement),
    placement,
    picks,
    isEdited: Boolean(chosen.flipped ?? chosen.transfers ?? picks.ticked ?? picks.categories),
    setTarget: target => setChosen(now => ({ ...now, ...target })),
    tick: ({ row: { line } }, isTicked) =>
      setPicks(now => ({ ...now, ticked: { ...now.ticked, [line]: isTicked } })),
    flip: ({ row: { line } }) =>
      setChosen(now => ({ ...now, flipped: { ...now.flipped, [line]: !now.flipped?.[line] } })),
    setTransfer: ({ row: { line } }, id) =>
      setChosen(now => ({ ...now, transfers: { ...now.transfers, [line]: id } })),
    setCategory(line, id) {
      const payee = payeeOf(line)
      setPicks(now => ({ ...now, categories: { ...now.categories, [payee]: id } }))
    },
  }
}
