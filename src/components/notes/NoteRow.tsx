import { useNavigation } from "@react-navigation/native"
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical"
import Lock from "lucide-react-native/icons/lock"
import Pin from "lucide-react-native/icons/pin"
import type { ReactElement } from "react"
import { View } from "react-native"

import { AttachmentMark } from "@/components/attachments/AttachmentMark"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { ProgressBar } from "@/components/ui/ProgressBar"
import { SwipeRow } from "@/components/ui/SwipeRow"
import { Text } from "@/components/ui/Text"
import { useMarkColor } from "@/hooks/useMarkColor"
import { useRecords } from "@/hooks/useRecords"
import { useDateFormat } from "@/hooks/useRegion"
import { noteProgress, summariseNote } from "@/lib/notes/summary"
import type { Note } from "@/lib/records/schemas/note"

import type { NoteActions } from "./useNoteActions"

export function NoteRow({ note, actions }: { note: Note; actions: NoteActions }): ReactElement {
  const navigation = useNavigation()
  const format = useDateFormat()
  const markColor = useMarkColor()
  const folder = useRecords(({ folders }) => folders.get(note.folderId))
  const { heading, preview } = summariseNote(note)
  const { done, total } = noteProgress(note)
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
        {folder && (
          <View
            className="absolute bottom-3.5 left-1.5 top-3.5 w-[3px] rounded-full"
            style={{ backgroundColor: markColor(folder.hue) }}
          />
        )}
        <View className="flex-row items-center gap-1.5">
          {note.pinned && (
            <View role="img" aria-label="Pinned">
              <Icon icon={Pin} size={15} color="orange-ink" />
            </View>
          )}
          <Text testID="note-heading" variant="strong" numberOfLines={1} className="flex-1">
            {heading}
          </Text>
          <AttachmentMark ownerId={note.id} />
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
        {(folder || total > 0) && (
          <View className="mt-0.5 flex-row items-center gap-2">
            {total > 0 && (
              <ProgressBar
                label="Checklist"
                percent={(done / total) * 100}
                hue={folder?.hue}
                className="h-1.5 w-14"
              />
            )}
            <Text variant="caption" numberOfLines={1} className="flex-1 font-medium text-[13px]">
              {[total > 0 && `${done} of ${total} done`, folder?.name].filter(Boolean).join(" · ")}
            </Text>
          </View>
        )}
      </View>
    </SwipeRow>
  )
}
