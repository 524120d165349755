import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { useColors } from "@/hooks/useColors"
import { hueNames, type Hue } from "@/lib/hues"

import { Field } from "./Field"

interface Props {
  label?: string
  value: Hue
  onChange(hue: Hue): void
}

export function HuePicker({ label = "Colour", value, onChange }: Props): ReactElement {
  const colors = useColors()
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {hueNames.map(hue => (
          <Pressable
            key={hue}
            role="radio"
            aria-label={hue}
            aria-checked={hue === value}
            className="size-11 items-center justify-center rounded-full active:opacity-60"
            style={{ backgroundColor: colors[`${hue}-fill`] }}
            onPress={() => onChange(hue)}
          >
            {hue === value && <Icon icon={Check} color="on-fill" strokeWidth={3} />}
          </Pressable>
        ))}
      </View>
    </Field>
  )
}
