import { useState, type ReactElement, type RefObject } from "react"
import { View, type TextInput } from "react-native"
import { useStore } from "zustand"

import { AddRow } from "@/components/form/AddRow"
import type { NoteDraft } from "@/lib/notes/draft"

interface Props {
  fieldRef: RefObject<TextInput | null>
  draft: NoteDraft
  autoFocus: boolean
  isSecret: boolean
  onAdded(): void
}

export function AddItemRow({ fieldRef, draft, autoFocus, isSecret, onAdded }: Props): ReactElement {
  const item = useStore(draft.state, state => state.item)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View className="px-4 pb-3 pt-1">
      <AddRow
        ref={fieldRef}
        label="Add an item"
        value={item}
        isOpen={isOpen}
        autoFocus={autoFocus}
        autoCorrect={!isSecret}
        onFocus={() => setIsOpen(true)}
        onChangeText={draft.typeItem}
        onAdd={() => {
          fieldRef.current?.focus()
          if (draft.addItem()) onAdded()
        }}
        onClose={() => {
          fieldRef.current?.blur()
          setIsOpen(false)
        }}
      />
    </View>
  )
}
