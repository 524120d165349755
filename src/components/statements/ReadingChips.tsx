import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import Calendar from "lucide-react-native/icons/calendar"
import Coins from "lucide-react-native/icons/coins"
import Columns3 from "lucide-react-native/icons/columns-3"
import Hash from "lucide-react-native/icons/hash"
import ListX from "lucide-react-native/icons/list-x"
import type { ReactElement } from "react"

import { showSkipped } from "@/components/import/showSkipped"
import { askToChoose } from "@/components/sheets/askToChoose"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { useCountry, useDateFormat } from "@/hooks/useRegion"
import { askAbout, dateOrderLabels, type Answers } from "@/lib/import/ledger/questions"
import type { Doubt } from "@/lib/import/statement/types"
import { countOf } from "@/lib/text"

import { askForColumns } from "./askForColumns"
import type { StatementFile } from "./useStatementFile"

interface Props {
  file: StatementFile
  onAnswer(answers: Answers): void
}

/** How the file was read, each part open to correction, and what was skipped. */
export function ReadingChips({ file: { source, answers }, onAnswer }: Props): ReactElement {
  const { columns, dateOrder, positiveIs, decimalMark, examples, currencies, skipped } = source
  const country = useCountry()
  const format = useDateFormat()
  const readings = [
    ["dateOrder", Calendar, dateOrder && dateOrderLabels[dateOrder]],
    ["sign", ArrowUpDown, positiveIs && `Plus is money ${positiveIs}`],
    ["decimalMark", Hash, examples.amount && `Decimal ${decimalMark === "." ? "point" : "comma"}`],
    ["currency", Coins, currencies.length > 1 && (answers.currency ?? "All currencies")],
  ] as const

  async function correct(doubt: Doubt): Promise<void> {
    const { options, ...heading } = askAbout(doubt, source, country, format)
    const chosen = await askToChoose({
      ...heading,
      options: options.map(({ label }, value) => ({ label, value })),
      current: options.findIndex(option => option.isCurrent),
    })
    if (chosen !== undefined) onAnswer(options[chosen].answers)
  }

  const skippedTitle = `${countOf(skipped.length, "row")} skipped`
  const listSkipped = (): Promise<void> =>
    showSkipped({
      title: skippedTitle,
      items: skipped.map(({ line, text, reason }) => ({
        name: `Line ${line}`,
        detail: text,
        reason,
      })),
    })

  return (
    <ChipRow>
      <Chip icon={Columns3} label="Columns" onPress={() => askForColumns(columns, onAnswer)} />
      {readings.map(([doubt, icon, label]) =>
        label && !source.doubts.includes(doubt) ? (
          <Chip key={doubt} icon={icon} label={label} onPress={() => correct(doubt)} />
        ) : null
      )}
      {skipped.length > 0 && (
        <Chip selected hue="amber" icon={ListX} label={skippedTitle} onPress={listSkipped} />
      )}
    </ChipRow>
  )
}
