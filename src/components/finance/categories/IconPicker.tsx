import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Field } from "@/components/form/Field"
import { Icon } from "@/components/ui/Icon"
import { useColors } from "@/hooks/useColors"
import type { Hue } from "@/lib/hues"

import { categoryIcons } from "../categoryIcons"

interface Props {
  value: string
  hue: Hue
  onChange(icon: string): void
}

export function IconPicker({ value, hue, onChange }: Props): ReactElement {
  const colors = useColors()
  return (
    <Field label="Icon">
      <View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap gap-2">
        {[...categoryIcons].map(([name, icon]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={name === value}
            className="size-11 items-center justify-center rounded-xl active:opacity-60"
            style={{ backgroundColor: colors[name === value ? (`${hue}-fill` as const) : "muted"] }}
            onPress={() => onChange(name)}
          >
            <Icon icon={icon} color={name === value ? "on-fill" : "foreground"} />
          </Pressable>
        ))}
      </View>
    </Field>
  )
}
