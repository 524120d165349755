import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useRestore } from "@/components/backup/useRestore"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Logo } from "@/components/ui/Logo"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"
import { useCountry } from "@/hooks/useRegion"

export function WelcomeCard(): ReactElement {
  const navigation = useNavigation()
  const restore = useRestore()
  const { name, currency, symbol } = useCountry()
  return (
    <Card className="p-0">
      <View className="flex-row items-center gap-3 border-b border-border p-4">
        <Logo size={52} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="strong">
            Welcome to Pocketfold
          </Text>
          <Text variant="caption">Everything you add stays on this phone. No account needed.</Text>
        </View>
      </View>
      <Row
        lines={2}
        title={`Amounts in ${currency}${symbol === currency ? "" : ` (${symbol})`}`}
        detail={name}
        control={
          <Button variant="ghost" label="Change" onPress={() => navigation.navigate("Country")} />
        }
      />
      <Row
        lines={2}
        title="Have a backup?"
        detail="Bring everything back"
        className="border-b-0"
        control={<Button variant="ghost" label="Restore" onPress={restore} />}
      />
    </Card>
  )
}
