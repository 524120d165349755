import type { ReactElement, ReactNode } from "react"

import { Row } from "@/components/ui/Row"
import { toMoney } from "@/lib/money/amount"
import type { Country } from "@/lib/money/country"
import { formatMoney } from "@/lib/money/format"

const EXAMPLE = toMoney(123_456, 0)

interface Props {
  country: Country
  trailing: ReactNode
  onPress(): void
}

export function CountryRow({ country, ...row }: Props): ReactElement {
  const detail = `${country.currency} · ${formatMoney(EXAMPLE, country)}`
  return <Row title={country.name} detail={detail} {...row} />
}
