import BookOpen from "lucide-react-native/icons/book-open"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import Pencil from "lucide-react-native/icons/pencil"
import Redo2 from "lucide-react-native/icons/redo-2"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { IconButton } from "@/components/ui/IconButton"
import type { NoteDraft } from "@/lib/notes/draft"
import type { Direction } from "@/lib/notes/history"

import { NoteFolderChip } from "./NoteFolderChip"

interface Props {
  noteId: string
  draft: NoteDraft
  isReading: boolean
  onStep(direction: Direction): void
  onSwitchView(): void
  /** Left out where lines can't become tasks. */
  onMakeTask?(): void
}

/** The row under the title: the note's folder, undo and redo, and the switch between its two views. */
export function NoteTools({
  noteId,
  draft,
  isReading,
  onStep,
  onSwitchView,
  onMakeTask,
}: Props): ReactElement {
  const canUndo = useStore(draft.state, state => state.canUndo)
  const canRedo = useStore(draft.state, state => state.canRedo)
  return (
    <View className="flex-row items-center pl-4 pr-1.5">
      <View className="flex-1 items-start pr-1">
        <NoteFolderChip noteId={noteId} draft={draft} />
      </View>
      {onMakeTask && (
        <IconButton icon={CalendarPlus} label="Make this line a task" onPress={onMakeTask} />
      )}
      <IconButton
        icon={Undo2}
        label="Undo edit"
        disabled={!canUndo}
        onPress={() => onStep("undo")}
      />
      <IconButton
        icon={Redo2}
        label="Redo edit"
        disabled={!canRedo}
        onPress={() => onStep("redo")}
      />
      <IconButton
        icon={isReading ? Pencil : BookOpen}
        label={isReading ? "Edit" : "Read"}
        color="orange-ink"
        onPress={onSwitchView}
      />
    </View>
  )
}
