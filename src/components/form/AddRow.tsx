import ArrowUp from "lucide-react-native/icons/arrow-up"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { useHue } from "@/hooks/useColors"

import { Input, type InputProps } from "./Input"

interface Props extends InputProps {
  label: string
  value: string
  /** Offers a button to stop adding, while the row is empty. */
  isOpen: boolean
  onAdd(): void
  onClose(): void
}

/** A field for adding items one after another. Enter adds, or closes the row if it is empty. */
export function AddRow({ label, isOpen, onAdd, onClose, ...input }: Props): ReactElement {
  const ink = `${useHue()}-ink` as const
  const isBlank = input.value.trim() === ""
  return (
    <View className="flex-row items-center gap-2 rounded-[14px] bg-muted pl-3">
      <Icon icon={Plus} color={ink} />
      <Input
        aria-label={label}
        placeholder={label}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        className="min-h-11 flex-1"
        onSubmitEditing={() => (isBlank ? onClose() : onAdd())}
        {...input}
      />
      {!isBlank && <IconButton icon={ArrowUp} label="Add" color={ink} onPress={onAdd} />}
      {isBlank && isOpen && (
        <IconButton icon={X} label="Stop adding" color="muted-foreground" onPress={onClose} />
      )}
    </View>
  )
}
