import ChevronRight from "lucide-react-native/icons/chevron-right"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import Landmark from "lucide-react-native/icons/landmark"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Figure, FigureRow } from "@/components/finance/Figure"
import { Card } from "@/components/ui/Card"
import { Icon, IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"
import type { ImportDraft } from "@/hooks/statements/useImportDraft"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import type { Summary } from "@/lib/import/ledger/plan"
import { accountsNamedIn } from "@/lib/import/ledger/target"
import { countOf } from "@/lib/text"

import { useAccountChoice } from "./useAccountChoice"
import type { StatementFile } from "./useStatementFile"

const AS_NAMED = { value: "", label: "The file’s accounts", icon: FileSpreadsheet }

interface Props {
  file: StatementFile
  draft: ImportDraft
  summary: Summary
}

export function SummaryCard({ file: { name, source }, draft, summary }: Props): ReactElement {
  const { count, known, moneyIn, moneyOut, transfers, firstDay, lastDay } = summary
  const { accountId, followsFile } = draft.placement
  const account = useRecords(records => records.accounts).get(accountId)
  const format = useDateFormat()
  const askForAccount = useAccountChoice()
  const named = accountsNamedIn(source).join(", ")
  const days = count > 0 ? [...new Set([firstDay, lastDay])].map(format.fullDay).join(" to ") : ""

  async function chooseAccount(): Promise<void> {
    const id = await askForAccount({
      title: "Import into",
      current: followsFile ? AS_NAMED.value : accountId,
      first: named ? [{ ...AS_NAMED, detail: named }] : [],
    })
    if (id === AS_NAMED.value) draft.setTarget({ followsFile: true })
    else if (id) draft.setTarget({ accountId: id, followsFile: false })
  }

  return (
    <Card className="p-0">
      <View testID="import-summary" className="gap-3 p-4">
        <View>
          <Text variant="caption" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="title" aria-live="polite">
            {count > 0 ? countOf(count, "new entry", "new entries") : "Nothing new"}
          </Text>
          {count > 0 && <Text variant="caption">{days}</Text>}
          {known > 0 && (
            <Text variant="caption">{countOf(known, "row is", "rows are")} already in Finance</Text>
          )}
        </View>
        {count > 0 && (
          <FigureRow>
            <Figure label="Money in" value={moneyIn} className="text-green-ink" />
            <Figure label="Money out" value={moneyOut} />
            {transfers > 0 && (
              <Figure label="Transfers" value={transfers} className="text-muted-foreground" />
            )}
          </FigureRow>
        )}
      </View>
      <Row
        title={`Into ${followsFile ? "the file’s accounts" : account?.name}`}
        detail={followsFile ? named : undefined}
        leading={<IconBadge icon={Landmark} size={36} />}
        trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
        className="border-b-0 border-t"
        onPress={chooseAccount}
      />
    </Card>
  )
}
