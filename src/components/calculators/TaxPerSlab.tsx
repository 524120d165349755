import type { ReactElement } from "react"

import { SectionHeading } from "@/components/ui/SectionHeading"
import { useCountry } from "@/hooks/useRegion"
import { figuresFor } from "@/lib/calculators/numbers"
import type { TaxOutcome } from "@/lib/calculators/tax"

import { FigureTable } from "./FigureTable"

export function TaxPerSlab({ shares }: Pick<TaxOutcome, "shares">): ReactElement | null {
  const { money, percent } = figuresFor(useCountry())
  if (shares.length === 0) return null
  return (
    <>
      <SectionHeading title="Tax per slab" />
      <FigureTable
        headings={["Rate", "Income in slab", "Tax"]}
        rows={shares.map(({ rate, taxed, tax }) => [percent(rate), money(taxed), money(tax)])}
      />
    </>
  )
}
