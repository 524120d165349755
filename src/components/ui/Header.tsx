import { useNavigation } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import Menu from "lucide-react-native/icons/menu"
import { useContext, type ReactElement, type ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { InTabsContext, useDrawer } from "@/hooks/useDrawer"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

const NARROW = 360
const LONG_TITLE = 18

export interface HeaderProps {
  /** Text, or a control that takes the title's place. */
  title: string | ReactElement
  /** One or two icon buttons. */
  actions?: ReactNode
}

export function Header({ title, actions }: HeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < NARROW
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <LeadingButton />
      <View className="flex-1">
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant={isNarrow && title.length > LONG_TITLE ? "strong" : "title"}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="flex-row items-center">{actions}</View>
    </View>
  )
}

function LeadingButton(): ReactElement {
  const navigation = useNavigation()
  const drawer = useDrawer()
  const isTab = useContext(InTabsContext)
  if (!isTab)
    return (
      <IconButton
        icon={ArrowLeft}
        label="Back"
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
    )
  return drawer.isPermanent ? (
    <View className="w-1.5" />
  ) : (
    <IconButton icon={Menu} label="Menu" onPress={drawer.open} />
  )
}
