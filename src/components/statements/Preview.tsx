import { useState, type ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"

import { List } from "@/components/ui/List"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useImportDraft, type ImportDraft } from "@/hooks/statements/useImportDraft"
import { useColors } from "@/hooks/useColors"
import type { Line } from "@/lib/import/ledger/lines"
import { summarise, type PayeeGroup } from "@/lib/import/ledger/plan"
import type { Answers } from "@/lib/import/ledger/questions"
import { countOf } from "@/lib/text"

import { ImportButton } from "./ImportButton"
import { LineRow } from "./LineRow"
import { PayeeRow } from "./PayeeRow"
import { QuestionCard } from "./QuestionCard"
import { ReadingChips } from "./ReadingChips"
import { SummaryCard } from "./SummaryCard"
import { useLineActions } from "./useLineActions"
import type { StatementFile } from "./useStatementFile"

interface Props {
  file: StatementFile
  onAnswer(answers: Answers): void
}

/** What an import would add, open to correction. */
export function Preview({ file, onAnswer }: Props): ReactElement {
  const draft = useImportDraft(file.source, file.suggested)
  const color = useColors()["green-ink"]
  if (draft) return <MatchedRows file={file} draft={draft} onAnswer={onAnswer} />
  return (
    <View className="flex-1 justify-center">
      <ActivityIndicator aria-label="Checking the rows" size="large" color={color} />
    </View>
  )
}

function MatchedRows({ file, draft, onAnswer }: Props & { draft: ImportDraft }): ReactElement {
  const { source } = file
  const { payees } = draft
  const { chooseCategory, showLineMenu } = useLineActions(draft)
  const [view, setView] = useState("rows")
  const summary = summarise(draft.plan, draft.picks)
  const hasRows = source.rows.length > 0
  const views = [
    { value: "rows", label: countOf(source.rows.length, "row") },
    { value: "payees", label: countOf(payees.length, "new payee") },
  ]
  return (
    <>
      <List<Line | PayeeGroup>
        data={view === "payees" && payees.length > 0 ? payees : draft.plan.lines}
        contentContainerStyle={undefined}
        getItemType={item => ("lines" in item ? "payee" : "line")}
        renderItem={({ item }) =>
          "lines" in item ? (
            <PayeeRow lines={item.lines} draft={draft} onPress={chooseCategory} />
          ) : (
            <LineRow line={item} draft={draft} onPress={showLineMenu} />
          )
        }
        ListHeaderComponent={
          <View className="gap-2.5 border-b border-border px-4 pb-3 pt-1">
            <QuestionCard source={source} onAnswer={onAnswer} />
            {hasRows && <SummaryCard file={file} draft={draft} summary={summary} />}
            <ReadingChips file={file} onAnswer={onAnswer} />
            {payees.length > 0 && (
              <SlidingSwitch label="Show" options={views} value={view} onChange={setView} />
            )}
          </View>
        }
      />
      {hasRows && <ImportButton source={source} draft={draft} summary={summary} />}
    </>
  )
}
