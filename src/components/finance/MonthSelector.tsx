import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useRegion"
import { addMonths } from "@/lib/dates/days"

interface Props {
  month: string
  onChange(month: string): void
}

export function MonthSelector({ month, onChange }: Props): ReactElement {
  const format = useDateFormat()
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" variant="title" numberOfLines={1} className="w-40 shrink text-center">
        {format.month(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  )
}
