import ArrowUp from "lucide-react-native/icons/arrow-up"
import Plus from "lucide-react-native/icons/plus"
import X from "lucide-react-native/icons/x"
import { useRef, useState, type ReactElement } from "react"
import { View, type TextInput } from "react-native"

import { FieldError } from "@/components/form/Field"
import { Input } from "@/components/form/Input"
import { Chip, ChipRow } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { useCommit } from "@/hooks/useCommit"
import { useCurrentDay } from "@/hooks/useNow"
import { comingDays } from "@/lib/dates/days"
import { newId } from "@/lib/ids"
import { saveTask } from "@/lib/tasks/actions"
import { taskTitleSchema } from "@/lib/tasks/form"

/** Adds tasks one after another: the keyboard and the chosen day stay for the next. */
export function AddTaskRow(): ReactElement {
  const commit = useCommit()
  const days = comingDays(useCurrentDay())
  const input = useRef<TextInput>(null)
  const [isOpen, setIsOpen] = useState(false)
  const [text, setText] = useState("")
  const [dayLabel, setDayLabel] = useState<string>()
  const [error, setError] = useState<string>()
  const isBlank = text.trim() === ""

  function close(): void {
    input.current?.blur()
    setIsOpen(false)
    setDayLabel(undefined)
    setText("")
  }

  async function add(): Promise<void> {
    const title = taskTitleSchema.safeParse(text)
    if (!title.success) return setError(title.error.issues[0].message)
    const dueDate = days.find(day => day.label === dayLabel)?.value ?? null
    // Emptied at once so that typing can go on, and put back if the save fails.
    setText("")
    input.current?.focus()
    if (!(await commit(saveTask(newId(), { title: title.data, dueDate }), { undo: "Task added" })))
      setText(typedSince => `${text} ${typedSince}`.trim())
  }

  return (
    <View className="mx-4">
      <View className="flex-row items-center gap-2 rounded-[14px] bg-muted pl-3">
        <Icon icon={Plus} color="blue-ink" />
        <Input
          ref={input}
          aria-label="Add a task"
          placeholder="Add a task"
          value={text}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          className="min-h-11 flex-1"
          onFocus={() => setIsOpen(true)}
          onSubmitEditing={isBlank ? close : add}
          onChangeText={typed => {
            setText(typed)
            setError(undefined)
          }}
        />
        {!isBlank && <IconButton icon={ArrowUp} label="Add" color="blue-ink" onPress={add} />}
        {isBlank && isOpen && (
          <IconButton icon={X} label="Stop adding" color="muted-foreground" onPress={close} />
        )}
      </View>
      {isOpen && (
        <View className="pt-1">
          <FieldError message={error} />
          <ChipRow>
            {days.map(({ label }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                selected={label === dayLabel}
                onPress={() => {
                  setDayLabel(label === dayLabel ? undefined : label)
                  input.current?.focus()
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  )
}
