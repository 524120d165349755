import { useRef, useState, type ReactElement } from "react"
import { View, type TextInput } from "react-native"

import { AddRow } from "@/components/form/AddRow"
import { FieldError } from "@/components/form/Field"
import { Chip, ChipRow } from "@/components/ui/Chip"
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

  function close(): void {
    input.current?.blur()
    setIsOpen(false)
    setDayLabel(undefined)
    setText("")
    setError(undefined)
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
      <AddRow
        ref={input}
        label="Add a task"
        value={text}
        isOpen={isOpen}
        onFocus={() => setIsOpen(true)}
        onAdd={add}
        onClose={close}
        onChangeText={typed => {
          setText(typed)
          setError(undefined)
        }}
      />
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
