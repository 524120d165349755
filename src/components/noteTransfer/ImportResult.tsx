import ChevronRight from "lucide-react-native/icons/chevron-right"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { View } from "react-native"

import { showSkipped } from "@/components/import/showSkipped"
import { Icon, IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Text } from "@/components/ui/Text"
import type { NoteImport } from "@/lib/import/notes/importNotes"
import { countOf } from "@/lib/text"

function describe({ notes, folders, attachments, alreadyHere }: NoteImport): string {
  const inTrash = notes.filter(note => note.trash).length
  const facts = [
    folders.length > 0 && countOf(folders.length, "new folder"),
    attachments.length > 0 && `${countOf(attachments.length, "attachment")} in the vault`,
    inTrash > 0 && `${countOf(inTrash, "deleted note")} in Trash`,
  ].filter(Boolean)
  if (facts.length > 0) return facts.join("\n")
  if (notes.length > 0) return "Ready in your notes."
  return alreadyHere.length > 0
    ? "These notes are here already."
    : "Choose Markdown, text or Google Keep files, or a zip of them."
}

export function ImportResult({ result }: { result: NoteImport }): ReactElement {
  const { notes, attachments, skipped, alreadyHere, notNeeded } = result
  const hasAdded = notes.length + attachments.length > 0
  const lists = [
    { items: skipped, title: `${countOf(skipped.length, "file")} not imported` },
    { items: alreadyHere, title: `${countOf(alreadyHere.length, "note")} already here` },
    { items: notNeeded, title: `${countOf(notNeeded.length, "file")} not needed` },
  ].filter(({ items }) => items.length > 0)

  return (
    <View className="gap-3 pb-1">
      <View aria-live="polite" className="flex-row gap-3">
        <IconBadge icon={hasAdded ? CircleCheck : Info} hue={hasAdded ? "green" : "slate"} />
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {notes.length > 0 ? `${countOf(notes.length, "note")} added` : "No new notes"}
          </Text>
          <Text variant="caption">{describe(result)}</Text>
        </View>
      </View>
      {lists.length > 0 && (
        <View className="-mx-4 border-t border-border">
          {lists.map(list => (
            <Row
              key={list.title}
              title={list.title}
              leading={
                list.items === skipped ? (
                  <Icon icon={TriangleAlert} color="amber-ink" />
                ) : (
                  <Icon icon={Info} color="muted-foreground" />
                )
              }
              trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
              onPress={() => showSkipped(list)}
            />
          ))}
        </View>
      )}
    </View>
  )
}
