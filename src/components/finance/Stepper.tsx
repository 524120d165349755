import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"

interface Props {
  unit: string
  children: ReactNode
  onStep(count: 1 | -1): void
}

export function Stepper({ unit, children, onStep }: Props): ReactElement {
  return (
    <View className="flex-row items-center justify-center">
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon={ChevronRight} label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  )
}
