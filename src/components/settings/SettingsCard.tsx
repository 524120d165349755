import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"

export function SettingsCard({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="px-1 text-muted-foreground">
        {title}
      </Text>
      <Card className="p-0">
        {/* The last row's hairline slips under the card's border. */}
        <View className="-mb-px">{children}</View>
      </Card>
    </View>
  )
}
