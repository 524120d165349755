import Download from "lucide-react-native/icons/download"
import Share2 from "lucide-react-native/icons/share-2"
import { useState, type ReactElement } from "react"

import { MatchTotals } from "@/components/finance/filters/MatchTotals"
import { PeriodField } from "@/components/finance/filters/PeriodField"
import { ScopeChips } from "@/components/finance/filters/ScopeChips"
import { Field } from "@/components/form/Field"
import { FormScreen } from "@/components/form/FormScreen"
import { withProgress } from "@/components/sheets/withProgress"
import { DamageBanner } from "@/components/shell/DamageBanner"
import { modules } from "@/components/shell/modules"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { ChipRow } from "@/components/ui/Chip"
import { SlidingSwitch } from "@/components/ui/SlidingSwitch"
import { useLedger } from "@/hooks/finance/useLedger"
import { useShownMonth } from "@/hooks/finance/useShownMonth"
import { useAttempt } from "@/hooks/useAttempt"
import { useFileHandover } from "@/hooks/useFileHandover"
import { useCountry } from "@/hooks/useRegion"
import { useServices } from "@/hooks/useServices"
import { useSingleRun } from "@/hooks/useSingleRun"
import { wholeMonth } from "@/lib/finance/periods"
import type { EntryFilter } from "@/lib/finance/search"
import { exportObstacle, exportReport, type ReportFormat } from "@/lib/reports/exportReport"
import { buildStatement, entriesInScope } from "@/lib/reports/statement"

const FORMATS = [
  { value: "pdf", label: "PDF", hint: "A statement with totals, balances and every entry." },
  { value: "xlsx", label: "Excel", hint: "An XLSX workbook with a summary and every entry." },
  { value: "csv", label: "CSV", hint: "The entries alone, for other apps." },
] as const

export function ExportScreen(): ReactElement {
  const services = useServices()
  const attempt = useAttempt()
  const handover = useFileHandover()
  const ledger = useLedger()
  const country = useCountry()
  const [month] = useShownMonth()
  const [period, setPeriod] = useState(() => wholeMonth(month))
  const [filter, setFilter] = useState<EntryFilter>({})
  const [format, setFormat] = useState<ReportFormat>("pdf")
  const scope = { ...period, ...filter }
  const entries = entriesInScope(ledger, scope)
  const obstacle = exportObstacle(entries.length, format)
  const disabled = obstacle !== null

  const send = useSingleRun((way: "save" | "share") =>
    attempt(async () => {
      const file = await withProgress("Making the report", report =>
        exportReport(services, buildStatement(ledger, scope, country), format, report)
      )
      await handover[way](file)
    }, "Couldn’t make the report. Check the free space, or try a shorter range.")
  )

  return (
    <FormScreen
      title="Export"
      hue={modules.Finance.hue}
      mainAction={{
        label: "Save to device",
        icon: Download,
        disabled,
        onPress: () => send("save"),
      }}
    >
      <DamageBanner />
      <PeriodField value={period} onChange={setPeriod} />
      <Field label="Include">
        <ChipRow>
          <ScopeChips filter={filter} onChange={setFilter} />
        </ChipRow>
      </Field>
      <Field label="Format" hint={FORMATS.find(({ value }) => value === format)?.hint}>
        <SlidingSwitch<ReportFormat>
          label="Format"
          options={FORMATS}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {obstacle ? <Banner {...obstacle} /> : <MatchTotals entries={entries} />}
      <Button label="Share" icon={Share2} disabled={disabled} onPress={() => send("share")} />
    </FormScreen>
  )
}
