import type { LucideIcon } from "lucide-react-native"
import Bold from "lucide-react-native/icons/bold"
import Heading from "lucide-react-native/icons/heading"
import Italic from "lucide-react-native/icons/italic"
import List from "lucide-react-native/icons/list"
import ListTodo from "lucide-react-native/icons/list-todo"
import Strikethrough from "lucide-react-native/icons/strikethrough"
import TextQuote from "lucide-react-native/icons/text-quote"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import type { Edit } from "@/lib/markdown/edit"
import { hasStyle, toggleStyle, type Style } from "@/lib/markdown/styles"

const BUTTONS: { style: Style; label: string; icon: LucideIcon }[] = [
  { style: "bold", label: "Bold", icon: Bold },
  { style: "italic", label: "Italic", icon: Italic },
  { style: "strikethrough", label: "Strikethrough", icon: Strikethrough },
  { style: "heading", label: "Heading", icon: Heading },
  { style: "quote", label: "Quote", icon: TextQuote },
  { style: "list", label: "List", icon: List },
  { style: "checklist", label: "Checklist", icon: ListTodo },
]

interface Props {
  current: Edit
  onEdit(edit: Edit): void
}

export function FormatBar({ current, onEdit }: Props): ReactElement {
  return (
    <View
      role="toolbar"
      aria-label="Formatting"
      className="mb-2.5 mt-1 max-w-full self-center rounded-[16px] border border-border bg-card p-[3px] shadow-lg"
    >
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="grow-0"
      >
        {BUTTONS.map(({ style, label, icon }) => (
          <IconButton
            key={style}
            label={label}
            icon={icon}
            isOn={hasStyle(current, style)}
            onPress={() => onEdit(toggleStyle(current, style))}
          />
        ))}
      </ScrollView>
    </View>
  )
}
