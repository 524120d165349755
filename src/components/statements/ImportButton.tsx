import type { ReactElement } from "react"
import { View } from "react-native"

import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { withProgress } from "@/components/sheets/withProgress"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import type { ImportDraft } from "@/hooks/statements/useImportDraft"
import { useAttempt } from "@/hooks/useAttempt"
import { useRecordStore } from "@/hooks/useRecords"
import { useSingleRun } from "@/hooks/useSingleRun"
import { monthOf } from "@/lib/dates/days"
import { importStatement } from "@/lib/import/ledger/commit"
import type { Summary } from "@/lib/import/ledger/plan"
import type { Source } from "@/lib/import/ledger/source"
import type { ReportProgress } from "@/lib/progress"
import { countOf } from "@/lib/text"

interface Props {
  source: Source
  draft: ImportDraft
  summary: Summary
}

export function ImportButton({ source, draft, summary: { count, lastDay } }: Props): ReactElement {
  const store = useRecordStore()
  const attempt = useAttempt()
  const leave = useDiscardGuard(draft.isEdited)
  const [, showMonth] = useShownMonth()
  const entries = countOf(count, "entry", "entries")

  const save = (report: ReportProgress): Promise<void> =>
    store.commit(
      importStatement(source, draft.placement, draft.picks, report),
      count > 0 ? { undo: `${entries} imported` } : {}
    )

  const run = useSingleRun(() =>
    attempt(async () => {
      await withProgress("Importing", save)
      if (count > 0) showMonth(monthOf(lastDay))
      leave()
    }, "Nothing was imported. Check that the phone has free space, then try again.")
  )

  return (
    <View className="px-4 pb-3 pt-2">
      <RaisedButton
        label={count > 0 ? `Import ${entries}` : "Done"}
        disabled={source.doubts.length > 0 || draft.isMatching}
        onPress={run}
      />
    </View>
  )
}
