import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { useColors, useHue } from "@/hooks/useColors"
import { useHaptic } from "@/hooks/useHaptic"

import { Icon } from "./Icon"

interface Props {
  label: string
  checked: boolean
  onChange(checked: boolean): void
}

export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  const fill = useColors()[`${useHue()}-fill`]
  const tick = useHaptic()
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      className="size-11 items-center justify-center rounded-full active:bg-border"
      onPress={() => {
        tick()
        onChange(!checked)
      }}
    >
      <View
        className="size-6 items-center justify-center rounded-full border-2 border-outline"
        style={checked && { backgroundColor: fill, borderColor: fill }}
      >
        {checked && <Icon icon={Check} size={14} color="on-fill" strokeWidth={3.5} />}
      </View>
    </Pressable>
  )
}
