import type { ReactElement } from "react"
import { View } from "react-native"

import { useErase } from "@/components/locks/useErase"
import { BackupCard } from "@/components/settings/BackupCard"
import { CountryCard } from "@/components/settings/CountryCard"
import { LockCard } from "@/components/settings/LockCard"
import { PrivacyCard } from "@/components/settings/PrivacyCard"
import { ThemeCard } from "@/components/settings/ThemeCard"
import { Button } from "@/components/ui/Button"
import { Logo } from "@/components/ui/Logo"
import { Screen } from "@/components/ui/Screen"
import { Scroll } from "@/components/ui/Scroll"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/hooks/useServices"

export function SettingsScreen(): ReactElement {
  const { system } = useServices()
  const erase = useErase()
  return (
    <Screen title="Settings" hue="blue">
      <Scroll className="gap-5 px-4 pt-1">
        <CountryCard />
        <ThemeCard />
        <LockCard />
        <BackupCard />
        <PrivacyCard />
        <Button variant="danger" label="Erase everything" onPress={erase} />
        <View className="items-center gap-2 pt-2">
          <Logo size={40} />
          <Text variant="caption">{`Pocketfold version ${system.appVersion}`}</Text>
        </View>
      </Scroll>
    </Screen>
  )
}
