import ArrowUp from "lucide-react-native/icons/arrow-up"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import { useRef, useState, type ReactElement } from "react"
import { Keyboard, Pressable, View, type TextInput } from "react-native"

import { Input } from "@/components/form/Input"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { useQuickAdd } from "@/hooks/capture/useQuickAdd"
import { HueContext, useColors } from "@/hooks/useColors"

import { EntryPreview } from "./EntryPreview"
import { Examples } from "./Examples"
import { lookOfKind } from "./kindLook"

/** One field for every module. It takes the hue of the one that the text is headed for. */
export function QuickAddField({ offersExamples }: { offersExamples: boolean }): ReactElement {
  const colors = useColors()
  const input = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const { text, entry, error, prepare, type, pick, save, openForm } = useQuickAdd(() =>
    input.current?.focus()
  )
  const hue = entry ? lookOfKind(entry).hue : "blue"
  const isActive = isFocused || entry !== null

  return (
    <HueContext value={hue}>
      <View
        testID="quick-add"
        className="rounded-[18px] border-[1.5px]"
        style={{
          backgroundColor: colors[isActive ? "card" : "muted"],
          borderColor: colors[isActive ? (`${hue}-ink` as const) : "muted"],
        }}
      >
        <View className="flex-row items-start">
          <View pointerEvents="none" className="absolute left-3 top-[15px]">
            <Icon icon={Plus} color={`${hue}-ink`} strokeWidth={2.5} />
          </View>
          <Input
            ref={input}
            aria-label="Quick add"
            placeholder="Add an expense, task or note"
            value={text}
            // A pasted message keeps its lines, while Enter saves.
            multiline
            submitBehavior="submit"
            blurOnSubmit
            enterKeyHint="done"
            className="my-[3px] max-h-[132px] min-h-11 flex-1 py-[11px] pl-10 pr-1 leading-[22px] web:field-sizing-content"
            onFocus={() => {
              setIsFocused(true)
              prepare()
            }}
            onBlur={() => setIsFocused(false)}
            onChangeText={type}
            onSubmitEditing={entry ? save : Keyboard.dismiss}
          />
          {entry && (
            <View className="flex-row p-[3px]">
              <IconButton
                icon={X}
                label="Clear"
                color="muted-foreground"
                onPress={() => type("")}
              />
              <Pressable
                role="button"
                aria-label="Add"
                className="size-11 p-0.5 active:opacity-60"
                onPress={() => save()}
              >
                <View
                  className="flex-1 items-center justify-center rounded-[13px]"
                  style={{ backgroundColor: colors[`${hue}-fill`] }}
                >
                  <Icon icon={ArrowUp} color="on-fill" strokeWidth={2.5} />
                </View>
              </Pressable>
            </View>
          )}
        </View>
        {entry && <EntryPreview entry={entry} error={error} onPick={pick} onOpenForm={openForm} />}
      </View>
      {offersExamples && !entry && (
        <Examples
          onChoose={example => {
            type(example)
            input.current?.focus()
          }}
        />
      )}
    </HueContext>
  )
}
