import { useNavigation } from "@react-navigation/native"
import House from "lucide-react-native/icons/house"
import Settings from "lucide-react-native/icons/settings"
import SquarePen from "lucide-react-native/icons/square-pen"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { moduleNames, modules, useOpenModule } from "@/components/shell/modules"
import { Button } from "@/components/ui/Button"
import { Logo } from "@/components/ui/Logo"
import { Text } from "@/components/ui/Text"
import { useDrawer } from "@/hooks/useDrawer"
import { newId } from "@/lib/ids"

import { DrawerFolders } from "./DrawerFolders"
import { DrawerRow } from "./DrawerRow"

export function DrawerPanel({ routeName }: { routeName: string }): ReactElement {
  const navigation = useNavigation()
  const openModule = useOpenModule()
  const drawer = useDrawer()
  const insets = useSafeAreaInsets()
  return (
    <View
      role="navigation"
      aria-label="Menu"
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <View className="min-h-16 flex-row items-center gap-3 px-5">
        <Logo size={34} />
        <Text variant="title" className="font-bold">
          Pocketfold
        </Text>
      </View>
      <ScrollView contentContainerClassName="px-3 pb-3">
        <DrawerRow
          label="Home"
          icon={House}
          hue="slate"
          isCurrent={routeName === "Home"}
          onPress={() => openModule("Home")}
        />
        {moduleNames.map(name => (
          <DrawerRow
            key={name}
            label={name}
            {...modules[name]}
            isCurrent={routeName === name}
            onPress={() => openModule(name)}
          />
        ))}
        <DrawerRow
          label="Trash"
          icon={Trash}
          hue="slate"
          isCurrent={routeName === "Trash"}
          onPress={() => navigation.navigate("Trash", undefined, { pop: true })}
        />
        <DrawerFolders />
      </ScrollView>
      <View className="flex-row gap-2 p-3">
        <Button
          label="New note"
          icon={SquarePen}
          className="flex-1 bg-card px-2"
          onPress={() => {
            drawer.close()
            navigation.navigate("NoteEditor", { id: newId() })
          }}
        />
        <Button
          label="Settings"
          icon={Settings}
          className="flex-1 bg-card px-2"
          onPress={() => {
            drawer.close()
            navigation.navigate("Settings", undefined, { pop: true })
          }}
        />
      </View>
    </View>
  )
}
