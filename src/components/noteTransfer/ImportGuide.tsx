import FileText from "lucide-react-native/icons/file-text"
import FolderArchive from "lucide-react-native/icons/folder-archive"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconBadge } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"

const SOURCES = [
  {
    icon: Lightbulb,
    hue: "amber",
    name: "Google Keep",
    advice: "Export Keep at takeout.google.com, then choose the zip.",
  },
  {
    icon: FolderArchive,
    hue: "violet",
    name: "Other notes apps",
    advice: "A zip from Obsidian, Joplin, Bear or Simplenote.",
  },
  {
    icon: FileText,
    hue: "blue",
    name: "Markdown and text",
    advice: "Any .md or .txt files, loose or zipped.",
  },
] as const

export function ImportGuide(): ReactElement {
  return (
    <View className="gap-4 pb-1">
      {SOURCES.map(({ icon, hue, name, advice }) => (
        <View key={name} className="flex-row gap-3">
          <IconBadge icon={icon} hue={hue} />
          <View className="flex-1">
            <Text className="font-medium">{name}</Text>
            <Text variant="caption">{advice}</Text>
          </View>
        </View>
      ))}
    </View>
  )
}
