import type { LucideIcon } from "lucide-react-native"
import Check from "lucide-react-native/icons/check"
import { View } from "react-native"

import { Icon, IconBadge } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { openSheet } from "@/hooks/sheets"
import type { Hue } from "@/lib/hues"

import { SheetBody, type SheetHeading } from "./SheetBody"

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  icon?: LucideIcon
  hue?: Hue
}

interface Question<Value> extends SheetHeading {
  options: readonly Option<Value>[]
  current?: Value
}

/** One choice from a short list. Resolves to undefined if the sheet is dismissed. */
export function askToChoose<Value extends string | number | null>({
  options,
  current,
  ...heading
}: Question<Value>): Promise<Value | undefined> {
  return openSheet<Value>(close => (
    <SheetBody {...heading} onClose={close}>
      <View className="-mx-4 border-t border-border">
        {options.map(({ value, label, detail, icon, hue }) => (
          <Row
            key={String(value)}
            title={label}
            detail={detail}
            leading={icon && <IconBadge icon={icon} hue={hue} size={36} />}
            trailing={
              value === current && (
                <View role="img" aria-label="Chosen">
                  <Icon icon={Check} />
                </View>
              )
            }
            onPress={() => close(value)}
          />
        ))}
      </View>
    </SheetBody>
  ))
}
