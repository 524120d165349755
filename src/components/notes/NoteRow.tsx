import { useNavigation } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Lock from "lucide-react-native/icons/lock"
import Pin from "lucide-react-native/icons/pin"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { SwipeRow } from "@/components/ui/SwipeRow"
import { Text } from "@/components/ui/Text"
import { useDateFormat } from "@/hooks/useRegion"
import { summariseNote } from "@/lib/notes/summary"
import type { Note } from "@/lib/records/schemas/note"

import type { NoteActions } from "./useNoteActions"

export function NoteRow({ note, actions }: { note: Note; actions: NoteActions }): ReactElement {
  const navigation = useNavigation()
  const format = useDateFormat()
  const { heading, preview } = summariseNote(note)
  return (
    <SwipeRow
      itemId={note.id}
      actions={[
        { ...actions.pinItem(note), hue: "slate" },
        { ...actions.deleteItem(note), hue: "red" },
      ]}
      control={
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${heading}`}
          color="muted-foreground"
          onPress={() => actions.openMenu(note)}
        />
      }
      onPress={() => navigation.navigate("NoteEditor", { id: note.id })}
    >
      <View className="min-h-[68px] justify-center gap-0.5 py-3 pl-4">
        <View className="flex-row items-center gap-1.5">
          {note.pinned && (
            <View role="img" aria-label="Pinned">
              <Icon icon={Pin} size={15} color="orange-ink" />
            </View>
          )}
          <Text testID="note-heading" variant="strong" numberOfLines={1} className="flex-1">
            {heading}
          </Text>
          <Text variant="caption" className="text-[13px]">
            {format.recent(note.updatedAt)}
          </Text>
        </View>
        {note.locked && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Lock} size={14} color="muted-foreground" />
            <Text variant="caption">Locked</Text>
          </View>
        )}
        {preview ? (
          <Text variant="caption" numberOfLines={2}>
            {preview}
          </Text>
        ) : null}
      </View>
    </SwipeRow>
  )
}
