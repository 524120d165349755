import { useNavigation } from "@react-navigation/native"
import FolderIcon from "lucide-react-native/icons/folder"
import FolderOpen from "lucide-react-native/icons/folder-open"
import FolderPlus from "lucide-react-native/icons/folder-plus"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { useFolderActions } from "@/components/folders/useFolderActions"
import { WhenRead } from "@/components/shell/WhenRead"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { useShownFolderId } from "@/hooks/notes/useShownFolderId"
import { useColors } from "@/hooks/useColors"
import { useDrawer } from "@/hooks/useDrawer"
import { useRecords } from "@/hooks/useRecords"
import { folderSizes, listFolders } from "@/lib/folders/list"
import type { Folder } from "@/lib/records/schemas/note"
import { countOf } from "@/lib/text"

export function DrawerFolders(): ReactElement {
  const { addFolder } = useFolderActions()
  const folders = listFolders(useRecords(records => records.folders))
  const shownId = useShownFolderId()
  return (
    <View className="gap-1.5 pt-2">
      <View className="flex-row items-center pl-2">
        <Text role="heading" variant="label" className="flex-1 text-muted-foreground">
          Note folders
        </Text>
        <IconButton
          icon={FolderPlus}
          label="New folder"
          color="muted-foreground"
          onPress={addFolder}
        />
      </View>
      <WhenRead>
        {folders.map(folder => (
          <FolderCard key={folder.id} folder={folder} isCurrent={folder.id === shownId} />
        ))}
      </WhenRead>
      {folders.length === 0 && (
        <Text variant="caption" className="-mt-2 px-2">
          Add one to keep related notes together.
        </Text>
      )}
    </View>
  )
}

function FolderCard({ folder, isCurrent }: { folder: Folder; isCurrent: boolean }): ReactElement {
  const { id, name, hue } = folder
  const navigation = useNavigation()
  const drawer = useDrawer()
  const colors = useColors()
  const size = useRecords(({ notes }) => folderSizes(notes).get(id) ?? 0)
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${countOf(size, "note")}`}
      className="min-h-12 flex-row items-center gap-[19px] rounded-[14px] px-[15px] active:opacity-60"
      style={{ backgroundColor: colors[isCurrent ? (`${hue}-wash` as const) : "card"] }}
      onPress={() => {
        drawer.close()
        navigation.navigate("Notes", { folderId: id }, { pop: true })
      }}
    >
      <Icon icon={isCurrent ? FolderOpen : FolderIcon} color={`${hue}-ink`} />
      <Text variant="strong" numberOfLines={1} className="flex-1">
        {name}
      </Text>
      <Text variant="caption">{size}</Text>
    </Pressable>
  )
}
