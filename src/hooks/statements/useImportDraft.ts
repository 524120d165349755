import { useEffect, useEffectEvent, useState } from "react"

import { useAttempt } from "@/hooks/useAttempt"
import { useRecords, useRecordStore } from "@/hooks/useRecords"
import type { Line, Placement } from "@/lib/import/ledger/lines"
import {
  payeeOf,
  payeesToSort,
  planSteps,
  type PayeeGroup,
  type Picks,
  type Plan,
} from "@/lib/import/ledger/plan"
import type { Source } from "@/lib/import/ledger/source"
import { inSlices } from "@/lib/import/ledger/steps"
import type { Target } from "@/lib/import/ledger/target"
import { createProgress, type ReportProgress } from "@/lib/progress"

/** An import as the owner has arranged it so far. */
export interface ImportDraft {
  plan: Plan
  payees: PayeeGroup[]
  /** While true, the plan is still that of before the last change. */
  isMatching: boolean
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

interface Matched extends Pick<ImportDraft, "plan" | "payees"> {
  source: Source
  chosen: Partial<Placement>
}

/** Null until the rows have been matched for the first time. */
export function useImportDraft(source: Source, suggested: Target): ImportDraft | null {
  const store = useRecordStore()
  const attempt = useAttempt()
  // The entries are held still, or the import would be matched against itself as the screen leaves.
  const [{ transactions, budgets }] = useState(store.records)
  const accounts = useRecords(records => records.accounts)
  const categories = useRecords(records => records.categories)
  const [chosen, setChosen] = useState<Partial<Placement>>({})
  const [picks, setPicks] = useState<Picks>({})
  const [matched, setMatched] = useState<Matched | null>(null)
  const placement = { ...suggested, ...chosen }

  const match = useEffectEvent((report: ReportProgress) =>
    attempt(async () => {
      const ledger = { accounts, categories, transactions, budgets }
      const plan = await inSlices(planSteps(ledger, source, placement), report)
      const payees = await inSlices(payeesToSort(plan), report)
      setMatched({ plan, payees, source, chosen })
    }, "The rows couldn’t be checked. Go back and choose the file again.")
  )
  useEffect(() => {
    const { report, cancel } = createProgress(() => undefined)
    void match(report)
    return cancel
  }, [source, chosen, accounts, categories])

  if (!matched) return null
  return {
    plan: matched.plan,
    payees: matched.payees,
    isMatching: matched.source !== source || matched.chosen !== chosen,
    placement,
    picks,
    isEdited: Boolean(chosen.directions ?? chosen.transfers ?? picks.ticked ?? picks.categories),
    setTarget: target => setChosen(now => ({ ...now, ...target })),
    tick: ({ row: { line } }, isTicked) =>
      setPicks(now => ({ ...now, ticked: { ...now.ticked, [line]: isTicked } })),
    flip({ row: { line }, thousandths }) {
      const direction = thousandths < 0 ? "in" : "out"
      setChosen(now => ({ ...now, directions: { ...now.directions, [line]: direction } }))
    },
    setTransfer: ({ row: { line } }, id) =>
      setChosen(now => ({ ...now, transfers: { ...now.transfers, [line]: id } })),
    setCategory(line, id) {
      const payee = payeeOf(line)
      setPicks(now => ({ ...now, categories: { ...now.categories, [payee]: id } }))
    },
  }
}
