import { zodResolver } from "@hookform/resolvers/zod"
import type { StaticScreenProps } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"

import { AttachmentChips } from "@/components/attachments/AttachmentChips"
import { DateChip } from "@/components/form/DateChip"
import { Field } from "@/components/form/Field"
import { FormScreen } from "@/components/form/FormScreen"
import { TextField } from "@/components/form/TextField"
import { useDiscardGuard } from "@/components/form/useDiscardGuard"
import { useFieldChanges } from "@/components/form/useFieldChanges"
import { RepeatField } from "@/components/reminders/RepeatField"
import { modules } from "@/components/shell/modules"
import { SourceNoteField } from "@/components/tasks/SourceNoteField"
import { TaskReminderField } from "@/components/tasks/TaskReminderField"
import { ChipRow } from "@/components/ui/Chip"
import { IconButton } from "@/components/ui/IconButton"
import { usePendingAttachments } from "@/hooks/attachments/usePendingAttachments"
import { useCommit } from "@/hooks/useCommit"
import { useCurrentDay } from "@/hooks/useNow"
import { useRecordStore } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { newId } from "@/lib/ids"
import type { PlanDraft } from "@/lib/reminders/actions"
import { deleteTask, saveTask } from "@/lib/tasks/actions"
import { draftTask, taskFields, taskFormSchema, withoutDueDate } from "@/lib/tasks/form"

export function TaskFormScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; draft?: PlanDraft }>): ReactElement {
  const store = useRecordStore()
  const commit = useCommit()
  const today = useCurrentDay()
  const { clock } = useServices()
  // The id is fixed for the life of the form, so saving twice makes one record.
  const [id] = useState(() => params.id ?? newId())
  const [existing] = useState(() => store.records().tasks.get(id))
  const [initial] = useState(() =>
    existing ? taskFields(existing, store.records()) : draftTask(params.draft ?? {}, today)
  )
  const isDone = existing?.done ?? false
  const form = useForm({
    resolver: zodResolver(taskFormSchema(initial, isDone, clock)),
    defaultValues: initial,
  })
  const { control, handleSubmit, formState } = form
  const [dueDate, dueTime, repeat, reminder] = useWatch({
    control,
    name: ["dueDate", "dueTime", "repeat", "reminder"],
  })
  const change = useFieldChanges(form)
  const attachments = usePendingAttachments(id)
  const leave = useDiscardGuard(formState.isDirty || attachments.isDirty)

  const save = handleSubmit(async fields => {
    if (await commit(attachments.saveWith(saveTask(id, fields)))) leave()
  })
  async function deleteThisTask(): Promise<void> {
    if (await commit(deleteTask(id), { undo: "Task deleted" })) leave()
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
      <SourceNoteField taskId={id} />
      <Field label="Due">
        <ChipRow>
          <DateChip
            title="Due date"
            mode="date"
            value={dueDate}
            clearLabel="No date"
            onChange={day => change(day ? { dueDate: day } : withoutDueDate(reminder))}
          />
          <DateChip
            title="Time"
            mode="time"
            value={dueTime}
            clearLabel="No time"
            onChange={time => change({ dueDate: dueDate ?? today, dueTime: time })}
          />
        </ChipRow>
      </Field>
      <TaskReminderField
        due={{ dueDate, dueTime, reminder }}
        error={formState.errors.reminder?.message}
        onChange={chosen => change({ reminder: chosen })}
      />
      {!isDone && (
        <RepeatField
          value={repeat}
          offersYearly={initial.repeat === "yearly"}
          onChange={chosen => change({ dueDate: dueDate ?? today, repeat: chosen })}
        />
      )}
      <TextField control={control} name="notes" label="Notes" multiline />
      <Field label="Attachments">
        <ChipRow>
          <AttachmentChips label="Attach" pending={attachments} />
        </ChipRow>
      </Field>
    </FormScreen>
  )
}
