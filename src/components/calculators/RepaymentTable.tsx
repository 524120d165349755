import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { askToChoose } from "@/components/sheets/askToChoose"
import { Chip } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { SectionHeading } from "@/components/ui/SectionHeading"
import { useCountry } from "@/hooks/useRegion"
import type { Repayment } from "@/lib/calculators/emi"
import { figuresFor } from "@/lib/calculators/numbers"
import { inBatches } from "@/lib/lists"

import { FigureTable } from "./FigureTable"

/** A loan's repayments, a year at a time. */
export function RepaymentTable({ repayments }: { repayments: Repayment[] }): ReactElement {
  const country = useCountry()
  const { money, number } = figuresFor(country)
  const years = inBatches(repayments, 12)
  const [year, setYear] = useState(1)

  async function chooseYear(): Promise<void> {
    const options = years.map((months, index) => ({
      value: index + 1,
      label: `Year ${index + 1}`,
      detail: `${money(months[months.length - 1].balance)} left at its end`,
    }))
    setYear((await askToChoose({ title: "Year of the loan", options, current: year })) ?? year)
  }

  return (
    <>
      <SectionHeading title="Repayments" />
      {years.length > 1 && (
        <View className="flex-row items-center justify-between px-1 pt-1">
          <IconButton
            icon={ChevronLeft}
            label="Previous year"
            disabled={year === 1}
            onPress={() => setYear(year - 1)}
          />
          <Chip label={`Year ${year} of ${years.length}`} onPress={chooseYear} />
          <IconButton
            icon={ChevronRight}
            label="Next year"
            disabled={year === years.length}
            onPress={() => setYear(year + 1)}
          />
        </View>
      )}
      <FigureTable
        headings={["Month", "Principal", "Interest", "Balance"]}
        rows={years[year - 1].map(({ month, principal, interest, balance }) => [
          String(month),
          ...[principal, interest, balance].map(amount => number(amount, country.decimals)),
        ])}
      />
    </>
  )
}
