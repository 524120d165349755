import type { ReactElement } from "react"
import { Pressable, useWindowDimensions, View } from "react-native"

import { classes } from "@/components/ui/classes"
import { Icon } from "@/components/ui/Icon"
import { RaisedButton } from "@/components/ui/RaisedButton"
import { Text } from "@/components/ui/Text"
import type { EditEntry } from "@/hooks/calculators/useScientific"
import { useHaptic } from "@/hooks/useHaptic"
import { useCountry } from "@/hooks/useRegion"

import { keyRows, lastKeys, type Key } from "./keys"

const TALL_SCREEN = 740

const TONES = {
  digit: { face: "bg-muted", text: "font-medium text-[22px] leading-[28px]" },
  operator: { face: "bg-teal-wash", text: "font-medium text-[26px] leading-[30px] text-teal-ink" },
  function: { face: "border border-border", text: "font-medium" },
  erasing: { face: "bg-orange-wash", text: "font-semibold text-lg text-orange-ink" },
}

interface Props {
  edit: EditEntry
  onCalculate(): void
}

export function Keypad({ edit, onCalculate }: Props): ReactElement {
  const { decimalMark } = useCountry()
  return (
    <View className="border-t border-border px-3.5 pb-2 pt-1.5">
      {keyRows.map((keys, row) => (
        <KeyRow key={row} keys={keys} edit={edit} />
      ))}
      <View className="flex-row">
        <KeyRow keys={lastKeys(decimalMark)} edit={edit} className="flex-1" />
        <View className="min-w-[40%] p-0.5">
          <RaisedButton label="Calculate" onPress={onCalculate} />
        </View>
      </View>
    </View>
  )
}

interface RowProps {
  keys: Key[]
  edit: EditEntry
  className?: string
}

function KeyRow({ keys, edit, className }: RowProps): ReactElement {
  const tick = useHaptic()
  const isTall = useWindowDimensions().height >= TALL_SCREEN
  return (
    <View className={classes("flex-row", className)}>
      {keys.map(({ label, spoken, icon, tone, change }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={spoken}
          className={classes(
            "min-h-11 flex-1 p-0.5 active:opacity-50",
            isTall && tone !== "function" && "min-h-[60px]"
          )}
          onPress={() => {
            tick()
            edit(change)
          }}
        >
          <View
            className={classes("grow items-center justify-center rounded-[14px]", TONES[tone].face)}
          >
            {icon ? (
              <Icon icon={icon} size={24} color="orange-ink" />
            ) : (
              <Text maxFontSizeMultiplier={1.2} className={TONES[tone].text}>
                {label}
              </Text>
            )}
          </View>
        </Pressable>
      ))}
    </View>
  )
}
