import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"

import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { modules } from "@/components/shell/modules"
import { ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { useCommit } from "@/hooks/useCommit"
import { useToday } from "@/hooks/useNow"
import { useRecordStore } from "@/hooks/useRecords"
import { newId } from "@/lib/ids"
import { deleteTask, saveTask } from "@/lib/tasks/actions"
import { taskFormSchema } from "@/lib/tasks/form"

const AS_EDIT = { shouldDirty: true }

export function TaskFormScreen({ route }: StaticScreenProps<{ id?: string }>): ReactElement {
  const store = useRecordStore()
  const commit = useCommit()
  const today = useToday()
  // The id is fixed for the life of the form, so saving twice makes one record.
  const [id] = useState(() => route.params.id ?? newId())
  const [existing] = useState(() => store.records().tasks.get(id))
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: existing ?? { title: "", notes: "", dueDate: null, dueTime: null },
  })
  const [dueDate, dueTime] = useWatch({ control, name: ["dueDate", "dueTime"] })
  const leave = useDiscardGuard(formState.isDirty)

  const save = handleSubmit(async fields => {
    if (await commit(saveTask(id, fields))) leave()
  })
  async function deleteThisTask(): Promise<void> {
    if (await commit(deleteTask(id), { undo: "Task deleted" })) leave()
  }
  function setDue(day: string | null, time: string | null): void {
    setValue("dueDate", day, AS_EDIT)
    setValue("dueTime", day && time, AS_EDIT)
  }

  return (
    <FormScreen
      title={existing ? "Edit task" : "New task"}
      hue={modules.Tasks.hue}
      actions={
        existing && (
          <IconButton icon={Trash} label="Delete" color="red-ink" onPress={deleteThisTask} />
        )
      }
      mainAction={{ label: "Save", onPress: save }}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!existing}
        onSubmitEditing={save}
      />
      <Field label="Due">
        <ChipRow>
          <DateChip
            title="Due date"
            mode="date"
            value={dueDate}
            clearLabel="No date"
            onChange={day => setDue(day, dueTime)}
          />
          <DateChip
            title="Time"
            mode="time"
            value={dueTime}
            clearLabel="No time"
            onChange={time => setDue(dueDate ?? today, time)}
          />
        </ChipRow>
      </Field>
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  )
}
