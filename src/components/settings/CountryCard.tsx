import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"

import { CountryRow } from "@/components/finance/CountryRow"
import { Icon } from "@/components/ui/Icon"
import { useCountry } from "@/hooks/useRegion"

import { SettingsCard } from "./SettingsCard"

export function CountryCard(): ReactElement {
  const navigation = useNavigation()
  const country = useCountry()
  return (
    <SettingsCard title="Country and currency">
      <CountryRow
        country={country}
        trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
        onPress={() => navigation.navigate("Country")}
      />
    </SettingsCard>
  )
}
