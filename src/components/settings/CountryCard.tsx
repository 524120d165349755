import type { ReactElement } from "react"

import { Row } from "@/components/ui/Row"
import { useCountry } from "@/hooks/useRegion"

import { SettingsCard } from "./SettingsCard"

export function CountryCard(): ReactElement {
  const country = useCountry()
  return (
    <SettingsCard title="Country and currency">
      <Row title={country.name} detail={country.currency} />
    </SettingsCard>
  )
}
