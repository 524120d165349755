import { useNavigation } from "@react-navigation/native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import FileDown from "lucide-react-native/icons/file-down"
import List from "lucide-react-native/icons/list"
import Tags from "lucide-react-native/icons/tags"
import type { ReactElement } from "react"

import { showMenu } from "@/components/sheets/showMenu"
import { IconButton } from "@/components/ui/IconButton"

export function FinanceMenuButton(): ReactElement {
  const navigation = useNavigation()
  const items = [
    {
      label: "Record a transfer",
      icon: ArrowLeftRight,
      onPress: () => navigation.navigate("TransactionForm", { draft: { type: "transfer" } }),
    },
    { label: "All entries", icon: List, onPress: () => navigation.navigate("Entries", {}) },
    { label: "Categories", icon: Tags, onPress: () => navigation.navigate("Categories") },
    {
      label: "Import statement",
      icon: FileDown,
      onPress: () => navigation.navigate("ImportStatement"),
    },
  ]
  return (
    <IconButton
      icon={EllipsisVertical}
      label="More"
      onPress={() => showMenu({ title: "Finance", items })}
    />
  )
}
